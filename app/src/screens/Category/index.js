import HeaderBar from '../../components/common/HeaderBar';
import Screen from '../../components/common/Screen';

const CategoryScreen = () => (
  <Screen>
    <HeaderBar title="Category" />
  </Screen>
);

export default CategoryScreen;
