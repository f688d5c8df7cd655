import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../domain/text.js';
import {SPACE} from '../constants/theme';
import Card from './common/Card';
import Icon from './common/Icon';
import Text from './common/Text';

/** A maker's days won and top-three finishes, once they have any. */
const Honours = ({profile: {daysWon, topThreeFinishes}}) => {
  if (!topThreeFinishes) {
    return null;
  }
  const hasWon = daysWon > 0;
  const finishes = countOf(
    topThreeFinishes,
    'top-three finish',
    'top-three finishes',
  );
  return (
    <Card highlighted style={styles.card}>
      <Icon
        name={hasWon ? 'trophy-outline' : 'medal-outline'}
        size={22}
        color="accentInk"
      />
      <View style={styles.words}>
        <Text weight="bold" color="accentInk">
          {hasWon ? `${countOf(daysWon, 'day')} won` : finishes}
        </Text>
        {hasWon && (
          <Text variant="caption" weight="bold" color="accentInk">
            {finishes}
          </Text>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 10},
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});

export default Honours;
