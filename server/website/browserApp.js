export const browserApp = async () => {};
