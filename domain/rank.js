const compareText = (a, b) => Number(a > b) - Number(a < b);

/** The only order there is: most votes, then first created, then id. */
export const compareRank = (a, b) =>
  b.voteCount - a.voteCount ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);
