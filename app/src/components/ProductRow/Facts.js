import {StyleSheet, View} from 'react-native';
import {countOf, formatCount} from '../../../../domain/text.js';
import {SPACE} from '../../constants/theme';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import Text from '../common/Text';

// Widths are estimated: measuring would render each row twice while scrolling.
const LETTER_WIDTH = 6.4;
const AROUND_CHIP = 19;
const COMMENTS_WIDTH = 36;
const MORE_WIDTH = 32;

const widthOf = categories =>
  categories.reduce(
    (width, {name}) => width + name.length * LETTER_WIDTH + AROUND_CHIP,
    COMMENTS_WIDTH,
  );

const countFitting = (categories, room) => {
  let count = categories.length;
  const roomFor = shown =>
    shown < categories.length ? room - MORE_WIDTH : room;
  while (count > 1 && widthOf(categories.slice(0, count)) > roomFor(count)) {
    count -= 1;
  }
  return count;
};

/** A row's comment count and categories. Those that `room` can't hold become "+1". */
const Facts = ({product: {commentCount, categories}, room}) => {
  const shown = countFitting(categories, room);
  return (
    <View style={styles.facts}>
      <View
        role="img"
        aria-label={countOf(commentCount, 'comment')}
        style={styles.comments}>
        <Icon name="comment-outline" size={14} />
        <Text tabular variant="caption" weight="semiBold" color="inkMuted">
          {formatCount(commentCount)}
        </Text>
      </View>
      {categories.slice(0, shown).map(({name}, position) => (
        <Chip key={position} title={name} style={styles.chip} />
      ))}
      {shown < categories.length && (
        <Chip title={`+${categories.length - shown}`} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 5,
    minHeight: 20,
    marginTop: SPACE.xs,
  },
  comments: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginRight: 2,
  },
  chip: {flexShrink: 1},
});

export default Facts;
