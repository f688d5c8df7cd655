export const recordUpvotes = async () => {};
export const withdrawUpvotes = async () => {};
export const recordFollow = async () => {};
export const withdrawFollow = async () => {};
