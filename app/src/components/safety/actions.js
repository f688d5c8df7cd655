/** Opens the "…" menu of a product. */
export const openProductMenu = () => {};
