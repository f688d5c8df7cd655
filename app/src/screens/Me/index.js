import {ScrollView} from 'react-native';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import SignInButtons from '../../components/SignIn/SignInButtons';
import {useMe} from '../../hooks/useMe';
import {useOpen} from '../../hooks/useOpen';
import {useMemberId} from '../../state/session';

/** The member's own page, or for a guest the way to sign in. */
const MeScreen = () => {
  const open = useOpen();
  const memberId = useMemberId();
  const {data: me} = useMe();
  return (
    <Screen>
      <TabHeader
        title={me?.displayName ?? 'Me'}
        actions={
          memberId && (
            <IconButton
              variant="raised"
              icon="cog-outline"
              label="Settings"
              onPress={() => open.screen('Settings')}
            />
          )
        }
      />
      {!memberId && (
        <ScrollView>
          <EmptyState
            icon="weather-sunset-up"
            title="Sign in to Sunup"
            message="Upvote, comment and follow makers."
          />
          <Card>
            <SignInButtons />
          </Card>
        </ScrollView>
      )}
    </Screen>
  );
};

export default MeScreen;
