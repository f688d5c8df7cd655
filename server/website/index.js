export const website = async () => {};
