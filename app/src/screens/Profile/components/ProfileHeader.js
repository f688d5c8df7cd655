import {StyleSheet, View} from 'react-native';
import Avatar from '../../../components/Avatar';
import Chip from '../../../components/common/Chip';
import TallHeader from '../../../components/common/TallHeader';
import Text from '../../../components/common/Text';
import MakerFigures from '../../../components/MakerFigures';
import {SPACE} from '../../../constants/theme';
import {useFollowsYou} from '../../../hooks/useProfile';
import ProfileActions from './ProfileActions';
import WebsiteLink from './WebsiteLink';

/** Who a member is, their figures, and what the viewer can do about them. */
const ProfileHeader = ({profile, isSelf, isBlocked}) => {
  const followsYou = useFollowsYou(profile.id);
  const relation = isBlocked ? 'Blocked' : followsYou && 'Follows you';
  return (
    <TallHeader
      picture={<Avatar member={profile} size={72} />}
      title={profile.displayName}
      details={
        <View style={styles.details}>
          <Text color="onChromeMuted" style={styles.handle}>
            {`@${profile.handle}`}
          </Text>
          {relation && <Chip tone="chrome" title={relation} />}
          {profile.imported && <Chip tone="chrome" title="From the archive" />}
        </View>
      }>
      {profile.bio ? (
        <Text selectable color="onChrome">
          {profile.bio.replace(/\n\s*\n/g, '\n\n')}
        </Text>
      ) : null}
      {profile.websiteUrl && !isBlocked ? (
        <WebsiteLink url={profile.websiteUrl} />
      ) : null}
      <MakerFigures profile={profile} isInert={isBlocked} />
      <ProfileActions profile={profile} isSelf={isSelf} isBlocked={isBlocked} />
    </TallHeader>
  );
};

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  handle: {maxWidth: '100%'},
});

export default ProfileHeader;
