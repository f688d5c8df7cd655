import EmptyState from '../../components/common/EmptyState';
import HeaderBar from '../../components/common/HeaderBar';
import Screen from '../../components/common/Screen';
import {signOut} from '../../state/account';

/** The member's settings. */
const SettingsScreen = () => (
  <Screen>
    <HeaderBar title="Settings" />
    <EmptyState
      icon="cog-outline"
      title="Your account"
      action={{title: 'Sign out', onPress: signOut}}
    />
  </Screen>
);

export default SettingsScreen;
