export const refuseBanned = async () => {};
