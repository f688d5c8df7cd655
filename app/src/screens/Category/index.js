import HeaderBar from '../../components/common/HeaderBar';
import List from '../../components/common/List';
import PageSkeleton from '../../components/common/PageSkeleton';
import QueryState from '../../components/common/QueryState';
import Screen from '../../components/common/Screen';
import ProductRow from '../../components/ProductRow';
import ShareButton from '../../components/ShareButton';
import {useCategory, useCategoryProducts} from '../../hooks/useCategories';
import CategoryHeader from './components/CategoryHeader';
import NoProducts from './components/NoProducts';
import Overview from './components/Overview';
import PinButton from './components/PinButton';
import ProductsLabel from './components/ProductsLabel';
import {useOrder} from './useOrder';

const ROWS = {
  newest: ({item}) => <ProductRow showDay product={item} />,
  votes: ({item, index}) => (
    <ProductRow showDay product={item} rank={index + 1} />
  ),
};

/** A category: its top makers, its neighbours and all its products. */
const CategoryScreen = ({route: {params}}) => {
  const order = useOrder();
  const {query, category} = useCategory(params.idOrSlug);
  const products = useCategoryProducts(params.idOrSlug, order);
  return (
    <Screen>
      <HeaderBar
        title={category?.name ?? 'Category'}
        titleOnScroll={Boolean(category) || query.isLoading}
        actions={
          category && (
            <>
              <ShareButton
                path={`/categories/${category.slug}`}
                title={category.name}
              />
              <PinButton category={category} />
            </>
          )
        }
      />
      {category ? (
        <List
          key={category.id}
          query={products}
          onRefresh={query.refetch}
          renderItem={ROWS[order.sort]}
          top={<CategoryHeader category={category} order={order} />}
          header={
            category.productCount > 0 && (
              <>
                <Overview category={category} isLoading={query.isLoading} />
                <ProductsLabel order={order} />
              </>
            )
          }
          empty={<NoProducts category={category} order={order} />}
        />
      ) : (
        <QueryState query={query} skeleton={<PageSkeleton />} />
      )}
    </Screen>
  );
};

export default CategoryScreen;
