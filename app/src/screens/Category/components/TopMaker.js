import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../../../domain/text.js';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import {RADIUS, SPACE} from '../../../constants/theme';
import {useOpen} from '../../../hooks/useOpen';

/** A maker and their upvotes in this category: a tile, or a row if it `isWide`. */
const TopMaker = ({maker, isWide}) => {
  const open = useOpen();
  return (
    <Card flush style={[styles.card, !isWide && styles.share]}>
      <Touchable
        onPress={() => open.profile(maker.id)}
        style={[styles.target, isWide && styles.wide]}>
        <Avatar member={maker} size={40} />
        <View style={isWide ? styles.share : styles.below}>
          <Text
            center={!isWide}
            variant="caption"
            weight="bold"
            numberOfLines={1}>
            {maker.displayName}
          </Text>
          <Text center={!isWide} variant="caption" color="inkMuted">
            {countOf(maker.upvoteCount, 'upvote')}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginHorizontal: 0, marginBottom: 0},
  share: {flex: 1},
  target: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  wide: {flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.md},
  below: {alignSelf: 'stretch'},
});

export default TopMaker;
