import {useEffect} from 'react';
import HeaderBar from '../../components/common/HeaderBar';
import IconButton from '../../components/common/IconButton';
import PageSkeleton from '../../components/common/PageSkeleton';
import QueryState from '../../components/common/QueryState';
import Screen from '../../components/common/Screen';
import {openProfileMenu} from '../../components/safety/actions';
import ShareButton from '../../components/ShareButton';
import {useIsBlocked} from '../../hooks/useBlocks';
import {
  useFiguresInStep,
  useProfile,
  useProfileList,
} from '../../hooks/useProfile';
import {useMemberId} from '../../state/session';
import Launches from './components/Launches';
import ProfileHeader from './components/ProfileHeader';

/** A member's public page, with their launches. */
const ProfileScreen = ({route, navigation}) => {
  const {idOrHandle} = route.params;
  const query = useProfile(idOrHandle);
  const launches = useProfileList(idOrHandle, 'products');
  useFiguresInStep(idOrHandle, launches);
  const profile = query.data;
  const isSelf = profile?.id === useMemberId();
  const isBlocked = useIsBlocked(profile?.id);

  // The member can change their own handle from here, which would end this link.
  useEffect(() => {
    if (isSelf && idOrHandle !== profile.id) {
      navigation.setParams({idOrHandle: profile.id});
    }
  }, [isSelf, idOrHandle, profile, navigation]);

  return (
    <Screen>
      <HeaderBar
        title={profile?.displayName ?? 'Profile'}
        titleOnScroll={Boolean(profile) || query.isLoading}
        actions={
          profile &&
          !isBlocked && (
            <>
              <ShareButton
                path={`/makers/${profile.handle}`}
                title={profile.displayName}
              />
              {!isSelf && (
                <IconButton
                  variant="chrome"
                  icon="dots-horizontal"
                  label="More"
                  onPress={() => openProfileMenu(profile)}
                />
              )}
            </>
          )
        }
      />
      {profile ? (
        <Launches
          query={launches}
          profile={profile}
          isSelf={isSelf}
          top={
            <ProfileHeader
              profile={profile}
              isSelf={isSelf}
              isBlocked={isBlocked}
            />
          }
          onRefresh={query.refetch}
        />
      ) : (
        <QueryState query={query} skeleton={<PageSkeleton round />} />
      )}
    </Screen>
  );
};

export default ProfileScreen;
