/** Marks the row of a `product` by a maker whom the member follows. */
const FollowedMark = () => null;

export default FollowedMark;
