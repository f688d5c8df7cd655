import ChromeField from '../../components/common/ChromeField';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import {useCategoryIndex} from '../../hooks/useCategoryIndex';
import IndexedList from './components/IndexedList';

/** Every category from A to Z, with a filter that needs no connection. */
const CategoriesScreen = ({navigation}) => {
  const {query, rows, total, filter, setFilter} = useCategoryIndex();
  const q = filter.trim();
  return (
    <Screen avoidKeyboard>
      <TabHeader title="Categories">
        <ChromeField
          icon="filter-variant"
          label={total > 0 ? `Filter ${total} categories` : 'Filter categories'}
          value={filter}
          onChangeText={setFilter}
        />
      </TabHeader>
      <IndexedList
        query={query}
        rows={rows}
        filter={q}
        empty={{
          icon: 'filter-variant-remove',
          title: `No category matches '${q}'`,
          message: 'Products may still mention it.',
          action: {
            title: 'Search everything',
            onPress: () =>
              navigation.navigate('SearchTab', {
                screen: 'Search',
                params: {q},
                pop: true,
              }),
          },
        }}
      />
    </Screen>
  );
};

export default CategoriesScreen;
