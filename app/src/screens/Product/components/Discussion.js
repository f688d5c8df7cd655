import List from '../../../components/common/List';
import {useProduct} from '../../../hooks/useProduct';

/** The product screen's list: its header, about card and comments. */
const Discussion = ({product, top, about}) => (
  <List
    query={useProduct(product.id).query}
    top={top}
    header={about}
    skeleton={null}
    renderItem={null}
  />
);

export default Discussion;
