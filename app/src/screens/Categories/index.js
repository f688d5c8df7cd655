import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';

const CategoriesScreen = () => (
  <Screen>
    <TabHeader title="Categories" />
  </Screen>
);

export default CategoriesScreen;
