import {StyleSheet, View} from 'react-native';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import {RADIUS, TOUCH_TARGET} from '../../../constants/theme';
import {
  clearRecentSearches,
  forgetSearch,
  useRecentSearches,
} from '../../../state/recentSearches';
import ActionLabel from './ActionLabel';

/** The last few searches on this device, to run again or to forget. */
const RecentSearches = ({onSearch}) => {
  const terms = useRecentSearches();
  if (terms.length === 0) {
    return null;
  }
  return (
    <>
      <ActionLabel
        title="Recent searches"
        action={{
          title: 'Clear',
          label: 'Clear recent searches',
          onPress: clearRecentSearches,
        }}
      />
      <Card flush>
        {terms.map(term => (
          <View key={term} style={styles.row}>
            <Touchable
              label={`Search for ${term}`}
              onPress={() => onSearch(term)}
              style={styles.term}>
              <Icon name="history" />
              <Text numberOfLines={1} weight="semiBold" style={styles.words}>
                {term}
              </Text>
            </Touchable>
            <IconButton
              icon="close"
              size={18}
              label={`Forget ${term}`}
              onPress={() => forgetSearch(term)}
            />
          </View>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  term: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    minHeight: TOUCH_TARGET,
    paddingLeft: 20,
    borderRadius: RADIUS.card,
  },
  words: {flex: 1},
});

export default RecentSearches;
