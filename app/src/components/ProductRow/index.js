import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../../constants/theme';
import {useOpen} from '../../hooks/useOpen';
import {useLayout} from '../../hooks/useTheme';
import Card from '../common/Card';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Logo from '../Logo';
import {openProductMenu} from '../safety/actions';
import Facts from './Facts';
import NameLine from './NameLine';
import RankBadge from './RankBadge';
import VoteButton from './VoteButton';

// Margins, padding, the logo and the upvote, with the gaps between them.
const WIDTH_AROUND_TEXT = 176;
const WIDTH_OF_LOGO = 64;
const NARROWEST_TEXT = 130;

/**
 * The one row of every list of products. `rank` is the badge on the logo, and
 * `climbed` how many places it has just risen. `showDayRank` and `showDay` add
 * "#2" and the launch day after the name, and `note` an element of the caller's.
 * `trailing` takes the upvote's place, and `onPress` that of opening the product.
 */
const ProductRow = ({
  product,
  rank,
  highlighted,
  trailing,
  onPress,
  ...nameProps
}) => {
  const open = useOpen();
  const {width, textScale} = useLayout();
  const roomBesideLogo = width - WIDTH_AROUND_TEXT;
  const isStacked = roomBesideLogo / textScale < NARROWEST_TEXT;
  const room = roomBesideLogo + (isStacked ? WIDTH_OF_LOGO : 0);

  return (
    <Card
      flush
      highlighted={highlighted}
      testID="product-row"
      style={styles.card}>
      <Touchable
        onPress={onPress ?? (() => open.product(product.id))}
        onLongPress={onPress ? undefined : () => openProductMenu(product)}
        style={[styles.main, !isStacked && styles.beside]}>
        <View>
          <Logo product={product} />
          {rank ? <RankBadge rank={rank} /> : null}
        </View>
        <View style={!isStacked && styles.words}>
          <NameLine product={product} {...nameProps} />
          <Text variant="tagline" color="inkMuted">
            {product.tagline}
          </Text>
          <Facts product={product} room={room / textScale} />
        </View>
      </Touchable>
      {trailing ?? <VoteButton product={product} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.md},
  main: {flex: 1, gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.card},
  beside: {flexDirection: 'row', alignItems: 'center'},
  words: {flex: 1},
});

export default memo(ProductRow);
