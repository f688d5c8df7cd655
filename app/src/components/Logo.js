import Picture from './common/Picture';

/** A product's tile. */
const Logo = ({product, size = 52}) => (
  <Picture
    uri={product.logoUrl}
    name={product.name}
    size={size}
    radius={Math.round(size / 4.4)}
  />
);

export default Logo;
