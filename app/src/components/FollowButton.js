import {StyleSheet} from 'react-native';
import {useIsBlocked} from '../hooks/useBlocks';
import {useFollow} from '../hooks/useFollow';
import {useMemberId} from '../state/session';
import Button from './common/Button';

const LOOKS = {
  row: {
    off: {small: true},
    on: {small: true, variant: 'outline'},
  },
  header: {
    off: {icon: 'plus'},
    on: {icon: 'check', variant: 'chrome'},
  },
};

/**
 * Follows or unfollows a member, in a `place` of LOOKS. For the viewer
 * themselves, and for somebody they blocked, it shows `fallback`.
 */
const FollowButton = ({member, place = 'row', fallback = null}) => {
  const {isFollowing, toggle} = useFollow(member);
  const isSelf = member.id === useMemberId();
  const isBlocked = useIsBlocked(member.id);
  if (isSelf || isBlocked) {
    return fallback;
  }
  const title = isFollowing ? 'Following' : 'Follow';
  return (
    <Button
      {...LOOKS[place][isFollowing ? 'on' : 'off']}
      title={title}
      label={`${title} ${member.displayName}`}
      onPress={toggle}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  // As wide as "Following", so that a tap moves nothing beside it.
  button: {minWidth: 90},
});

export default FollowButton;
