export const attachLive = () => {};
