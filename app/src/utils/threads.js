/** Each comment once, as its first copy has it. */
const distinct = comments => {
  const seen = new Set();
  return comments.filter(({id}) => !seen.has(id) && seen.add(id));
};

const standsAlone = ({state}) =>
  state === 'visible' || state === 'authorDeleted';

const commentRow = comment => ({id: comment.id, comment});

const rowsOfThread = (thread, replyPages, extras) => {
  const pages = replyPages.filter(page => page.threadId === thread.id);
  const loaded = pages.filter(page => page.data).map(page => page.data);
  const inOrder = distinct([
    ...thread.replies,
    ...loaded.flatMap(page => page.items),
  ]);
  const further = distinct([
    ...inOrder,
    ...extras.filter(extra => extra.parentId === thread.id),
  ]).slice(inOrder.length);
  const cursor =
    loaded.length > 0 ? loaded.at(-1).nextCursor : thread.repliesCursor;
  const more = {
    threadId: thread.id,
    cursor,
    attempt: pages.find(page => page.cursor === cursor),
  };

  const below = [
    ...inOrder.filter(standsAlone).map(commentRow),
    ...(cursor ? [{id: `more:${thread.id}`, more}] : []),
    ...further.filter(standsAlone).map(commentRow),
  ];
  const rows =
    standsAlone(thread) || below.length > 0
      ? [commentRow(thread), ...below]
      : [];
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
};

/**
 * Threads as one flat list, so that a thread of thousands of replies is drawn
 * only where it shows. A row holds a `comment`, or `more` where replies remain
 * to be fetched. `extras` are replies to show even beyond that point.
 */
export const toThreadRows = (threads, replyPages, extras) =>
  distinct(threads).flatMap(thread => rowsOfThread(thread, replyPages, extras));
