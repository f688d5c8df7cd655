/** The makers of `product`, at the foot of its about card. */
const Makers = () => null;

export default Makers;
