import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {countOf, formatCount} from '../../../domain/text.js';
import {RADIUS, SPACE} from '../constants/theme';
import {useOpen} from '../hooks/useOpen';
import {useLayout} from '../hooks/useTheme';
import {togglePin} from '../state/pinnedCategories';
import CategoryIcon from './CategoryIcon';
import Card from './common/Card';
import Icon from './common/Icon';
import Text from './common/Text';
import Touchable from './common/Touchable';

// In less room the count moves under the name.
const NARROWEST_WITH_COUNT = 280;

/**
 * A category in a list. Neighbours join into one card, from the row that
 * `isFirst` to the one that `isLast`. A long press pins it.
 */
const CategoryRow = ({category, isFirst, isLast, style}) => {
  const open = useOpen();
  const {width, textScale} = useLayout();
  const isStacked = width / textScale < NARROWEST_WITH_COUNT;
  const {name, productCount, todayCount, matchedAlias} = category;
  const products = countOf(productCount, 'product');
  const today = todayCount > 0 && `${formatCount(todayCount)} today`;

  return (
    <Card
      flush
      style={[
        !isFirst && styles.joinedAbove,
        !isLast && styles.joinedBelow,
        style,
      ]}>
      <Touchable
        testID="category-row"
        label={[name, matchedAlias, today, products].filter(Boolean).join(', ')}
        onPress={() => open.category(category.slug)}
        onLongPress={() => togglePin(category)}
        style={styles.row}>
        <CategoryIcon category={category} />
        <View style={styles.words}>
          <Text variant="button" maxScale={1.6}>
            {name}
          </Text>
          <View style={styles.notes}>
            {matchedAlias && (
              <Text variant="caption" color="inkMuted">
                {matchedAlias}
              </Text>
            )}
            {today && (
              <Text variant="caption" weight="bold" color="positive">
                {today}
              </Text>
            )}
            {isStacked && (
              <Text variant="caption" color="inkMuted">
                {products}
              </Text>
            )}
          </View>
        </View>
        {!isStacked && (
          <View style={styles.count}>
            <Text tabular color="inkMuted">
              {formatCount(productCount)}
            </Text>
            <Icon name="chevron-right" />
          </View>
        )}
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  joinedAbove: {borderTopLeftRadius: 0, borderTopRightRadius: 0},
  joinedBelow: {
    marginBottom: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 54,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    outlineOffset: -2,
  },
  words: {flex: 1},
  notes: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm},
  count: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
});

export default memo(CategoryRow);
