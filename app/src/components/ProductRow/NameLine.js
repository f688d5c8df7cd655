import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../../domain/text.js';
import {useToday} from '../../state/clock';
import {formatShortDay} from '../../utils/dates';
import Icon from '../common/Icon';
import Text from '../common/Text';
import FollowedMark from './FollowedMark';

/** A row's name, and the small notes that follow it. */
const NameLine = ({product, climbed, showDayRank, showDay, note}) => {
  const today = useToday();
  return (
    <View style={styles.line}>
      <Text testID="product-name" variant="heading" style={styles.name}>
        {product.name}
      </Text>
      <FollowedMark product={product} />
      {climbed > 0 && (
        <View
          role="img"
          aria-label={`Up ${countOf(climbed, 'place')}`}
          style={styles.climb}>
          <Icon name="arrow-up" size={13} color="positive" />
          <Text variant="caption" weight="bold" color="positive">
            {climbed}
          </Text>
        </View>
      )}
      {showDayRank && (
        <Text variant="caption" weight="bold" color="accentInk">
          {`#${product.rank}`}
        </Text>
      )}
      {showDay && (
        <Text variant="caption" color="inkMuted">
          {formatShortDay(product.launchDay, today)}
        </Text>
      )}
      {note}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 7,
  },
  name: {flexShrink: 1},
  climb: {flexDirection: 'row', alignItems: 'center'},
});

export default NameLine;
