import {StyleSheet, View} from 'react-native';
import Button from '../../../components/common/Button';
import FollowButton from '../../../components/FollowButton';
import {reportMember} from '../../../components/safety/actions';
import {SPACE} from '../../../constants/theme';
import {unblockMember} from '../../../hooks/useBlocks';
import {useOpen} from '../../../hooks/useOpen';

/** Follow; on one's own profile, Edit; after a block, only Unblock and Report. */
const ProfileActions = ({profile, isSelf, isBlocked}) => {
  const open = useOpen();
  if (isSelf) {
    return (
      <Button
        variant="chrome"
        icon="pencil-outline"
        title="Edit profile"
        onPress={() => open.screen('EditProfile')}
      />
    );
  }
  if (isBlocked) {
    return (
      <View style={styles.pair}>
        <Button
          title="Unblock"
          onPress={() => unblockMember(profile)}
          style={styles.half}
        />
        <Button
          variant="chrome"
          icon="flag-outline"
          title="Report"
          onPress={() => reportMember(profile)}
          style={styles.half}
        />
      </View>
    );
  }
  return <FollowButton member={profile} place="header" />;
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  half: {flexGrow: 1, minWidth: '48%'},
});

export default ProfileActions;
