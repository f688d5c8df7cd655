import {StyleSheet} from 'react-native';
import {formatCount} from '../../../../../domain/text.js';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import {RADIUS, SPACE} from '../../../constants/theme';
import {useOpen} from '../../../hooks/useOpen';
import {useRelations} from '../../../state/relations';

/** Opens the products that the member upvoted. */
const UpvotedLink = () => {
  const open = useOpen();
  const count = useRelations(sets => sets.votedProductIds.size);
  return (
    <Card flush>
      <Touchable onPress={() => open.screen('Upvoted')} style={styles.row}>
        <Icon name="chevron-up-box-outline" size={24} color="accentInk" />
        <Text weight="bold" style={styles.title}>
          Products you upvoted
        </Text>
        <Text tabular color="inkMuted">
          {formatCount(count)}
        </Text>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  title: {flex: 1},
});

export default UpvotedLink;
