import {ScrollView, StyleSheet} from 'react-native';
import HeaderBar from '../../components/common/HeaderBar';
import OfflineBanner from '../../components/common/OfflineBanner';
import Screen from '../../components/common/Screen';
import {SPACE} from '../../constants/theme';
import AccountSettings from './components/AccountSettings';
import LinkedSignIns from './components/LinkedSignIns';
import NotificationSettings from './components/NotificationSettings';
import SafetySettings from './components/SafetySettings';

/** The member's settings. Each group loads alone, so signing out works offline. */
const SettingsScreen = () => (
  <Screen>
    <HeaderBar title="Settings" />
    <OfflineBanner />
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <NotificationSettings />
      <LinkedSignIns />
      <SafetySettings />
      <AccountSettings />
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: {paddingVertical: SPACE.sm},
});

export default SettingsScreen;
