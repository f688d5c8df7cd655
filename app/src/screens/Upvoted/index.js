import HeaderBar from '../../components/common/HeaderBar';
import List from '../../components/common/List';
import Screen from '../../components/common/Screen';
import ProductRow from '../../components/ProductRow';
import {useMyProducts} from '../../hooks/useMyProducts';
import {useOpen} from '../../hooks/useOpen';

const renderProduct = ({item}) => <ProductRow product={item} showDay />;

/** The products that the member upvoted, latest vote first. */
const UpvotedScreen = () => {
  const open = useOpen();
  const query = useMyProducts('upvotes');
  return (
    <Screen>
      <HeaderBar title="Products you upvoted" />
      <List
        query={query}
        renderItem={renderProduct}
        empty={{
          icon: 'chevron-up',
          title: 'No upvotes yet.',
          message: 'Every product that you upvote is kept here.',
          action: {title: "See today's launches", onPress: () => open.day()},
        }}
      />
    </Screen>
  );
};

export default UpvotedScreen;
