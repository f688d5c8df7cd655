import HeaderBar from '../../components/common/HeaderBar';
import IconButton from '../../components/common/IconButton';
import PageSkeleton from '../../components/common/PageSkeleton';
import QueryState from '../../components/common/QueryState';
import RowsSkeleton from '../../components/common/RowsSkeleton';
import Screen from '../../components/common/Screen';
import {openProductMenu} from '../../components/safety/actions';
import ShareButton from '../../components/ShareButton';
import {useProduct} from '../../hooks/useProduct';
import About from './components/About';
import Discussion from './components/Discussion';
import ProductHeader from './components/ProductHeader';

const SKELETON = (
  <PageSkeleton>
    <RowsSkeleton members count={4} />
  </PageSkeleton>
);

/** A product, with what its makers say of it and its comments. */
const ProductScreen = ({route: {params}}) => {
  const {query, product} = useProduct(params.id);
  return (
    <Screen avoidKeyboard>
      <HeaderBar
        title={product?.name ?? 'Product'}
        titleOnScroll={Boolean(product) || query.isLoading}
        actions={
          product && (
            <>
              <ShareButton
                path={`/products/${product.id}`}
                title={product.name}
              />
              <IconButton
                variant="chrome"
                icon="dots-horizontal"
                label="More"
                onPress={() => openProductMenu(product)}
              />
            </>
          )
        }
      />
      {product ? (
        <Discussion
          key={product.id}
          product={product}
          commentId={params.comment}
          top={<ProductHeader product={product} />}
          about={<About product={product} query={query} />}
        />
      ) : (
        <QueryState query={query} skeleton={SKELETON} />
      )}
    </Screen>
  );
};

export default ProductScreen;
