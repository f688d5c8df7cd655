import {StyleSheet, View} from 'react-native';
import {countOf, formatCount} from '../../../../../../domain/text.js';
import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import Icon from '../../../../components/common/Icon';
import Text from '../../../../components/common/Text';
import {SPACE, TOUCH_TARGET} from '../../../../constants/theme';
import {useLaunchFigures} from '../../../../hooks/useLaunchFigures';
import Figures from './Figures';
import MissingFigures from './MissingFigures';

const describeGap = ({rank, votesBehind}) => {
  if (rank === 1) {
    return 'In first place';
  }
  return votesBehind
    ? `${countOf(votesBehind, 'upvote')} behind #${rank - 1}`
    : `Level with #${rank - 1}`;
};

/** A maker's view of their own product: how it stands, and what awaits an answer. */
const YourLaunch = ({product, unansweredCount, onShowUnanswered}) => {
  const {query, isLive} = useLaunchFigures(product.id);
  const figures = query.data;

  return (
    <Card highlighted testID="your-launch" style={styles.card}>
      <Text
        heading={2}
        variant="caption"
        weight="bold"
        color="accentInk"
        style={styles.title}>
        Your launch
      </Text>
      {figures ? (
        <Figures figures={figures} isLive={isLive} />
      ) : (
        <MissingFigures query={query} />
      )}
      {figures && (
        <View style={styles.foot}>
          <View style={styles.gap}>
            <Icon
              name={figures.rank === 1 ? 'trophy-outline' : 'stairs-up'}
              size={16}
              color="accentInk"
            />
            <Text variant="tagline" weight="semiBold" style={styles.gapText}>
              {describeGap(figures)}
            </Text>
          </View>
          {unansweredCount > 0 && (
            <Button
              small
              variant="outline"
              icon="comment-outline"
              title={`${formatCount(unansweredCount)} unanswered`}
              label={`Show ${countOf(unansweredCount, 'unanswered comment')}`}
              onPress={onShowUnanswered}
              style={styles.unanswered}
            />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingBottom: 6},
  title: {letterSpacing: 0.4, textTransform: 'uppercase'},
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    marginTop: SPACE.xs,
  },
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
  },
  gapText: {flexShrink: 1},
  unanswered: {maxWidth: '100%'},
});

export default YourLaunch;
