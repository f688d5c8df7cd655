import HeaderBar from '../../components/common/HeaderBar';
import Screen from '../../components/common/Screen';

const SearchResultsScreen = () => (
  <Screen>
    <HeaderBar title="SearchResults" />
  </Screen>
);

export default SearchResultsScreen;
