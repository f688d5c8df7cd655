/** Shows pushes and opens what they point to. Called once, at the root. */
export const usePushes = () => {};
