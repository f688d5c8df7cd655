export const indexProducts = async () => {};
export const indexMembers = async () => {};
export const unindexProducts = async () => {};
export const unindexMembers = async () => {};
