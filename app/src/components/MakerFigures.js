import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../../domain/text.js';
import {RADIUS, SPACE, TOUCH_TARGET} from '../constants/theme';
import {useFollow, useFollowingCount} from '../hooks/useFollow';
import {useOpen} from '../hooks/useOpen';
import {useLayout} from '../hooks/useTheme';
import Text from './common/Text';
import Touchable from './common/Touchable';

const NARROWEST_FOR_FOUR = 290;

const Figure = ({count, one, many = one, onPress}) => {
  const {width, textScale} = useLayout();
  const number = count === undefined ? '–' : formatCount(count);
  const name = count === 1 ? one : many;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      {...(onPress && {onPress, label: `${number} ${name}`})}
      style={[
        styles.figure,
        width / textScale < NARROWEST_FOR_FOUR && styles.half,
      ]}>
      <Text tabular variant="heading" color="onChrome">
        {number}
      </Text>
      <Text variant="caption" color="onChromeMuted">
        {name}
      </Text>
    </Frame>
  );
};

/** A profile's four figures, on chrome. Two open their lists, unless `isInert`. */
const MakerFigures = ({profile, isInert, style}) => {
  const open = useOpen();
  const {followerCount} = useFollow(profile);
  const followingCount = useFollowingCount(profile);
  const opener = list =>
    isInert
      ? undefined
      : () => open.screen('Members', {idOrHandle: profile.id, list});

  return (
    <View style={[styles.figures, style]}>
      <Figure
        count={followerCount}
        one="Follower"
        many="Followers"
        onPress={opener('followers')}
      />
      <Figure
        count={followingCount}
        one="Following"
        onPress={opener('following')}
      />
      <Figure count={profile.launchCount} one="Launch" many="Launches" />
      <Figure count={profile.upvotesReceived} one="Upvote" many="Upvotes" />
    </View>
  );
};

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', marginVertical: -SPACE.xs},
  figure: {
    flexGrow: 1,
    paddingRight: SPACE.xs,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  half: {width: '50%'},
});

export default MakerFigures;
