import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {create} from 'zustand';
import SegmentedControl from '../../../components/common/SegmentedControl';
import {SPACE} from '../../../constants/theme';
import {useIsByFollowed} from '../../../hooks/useFollow';
import {useRelations} from '../../../state/relations';
import {signedOut, useMemberId} from '../../../state/session';

const OPTIONS = [
  {value: 'all', title: 'All'},
  {value: 'following', title: 'Following'},
];

// The choice holds from day to day, but a new start or member sees every launch.
const useChoice = create(() => 'all');
const choose = value => useChoice.setState(value);
signedOut.listen(() => choose('all'));

/**
 * The All / Following filter over rows of `{product, rank}`: the `rows` to show,
 * the `control` above them, and the `empty` state for when it leaves none.
 */
export const useFollowingFilter = allRows => {
  const navigation = useNavigation();
  const isMember = Boolean(useMemberId());
  const followsAnyone = useRelations(sets => sets.followingIds.size > 0);
  const choice = useChoice();
  const isByFollowed = useIsByFollowed();
  const rows = useMemo(
    () =>
      choice === 'all'
        ? allRows
        : allRows.filter(row => isByFollowed(row.product)),
    [choice, allRows, isByFollowed],
  );

  return {
    rows,
    control: isMember && (
      <SegmentedControl
        onCanvas
        label="Launches to show"
        options={OPTIONS}
        value={choice}
        onChange={choose}
        style={styles.control}
      />
    ),
    empty: {
      icon: 'account-check-outline',
      title: followsAnyone
        ? 'Nobody you follow launched on this day.'
        : "You don't follow anyone yet.",
      message: followsAnyone
        ? 'Your feed has their launches from every day.'
        : 'Follow makers to pick out their launches here.',
      action: {
        title: followsAnyone ? 'Open your feed' : 'Find makers',
        onPress: () =>
          navigation.navigate('MeTab', {
            screen: 'Me',
            params: {tab: 'following'},
            pop: true,
          }),
      },
    },
  };
};

const styles = StyleSheet.create({
  control: {marginHorizontal: SPACE.md, marginBottom: SPACE.md},
});
