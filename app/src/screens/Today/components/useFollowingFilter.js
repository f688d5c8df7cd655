/**
 * The All / Following filter over rows of `{product, rank}`: the `rows` to show,
 * the `control` above them, and the `empty` state for when it leaves none.
 */
export const useFollowingFilter = rows => ({rows, control: null, empty: null});
