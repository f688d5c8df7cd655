import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';

const SearchScreen = () => (
  <Screen>
    <TabHeader title="Search" />
  </Screen>
);

export default SearchScreen;
