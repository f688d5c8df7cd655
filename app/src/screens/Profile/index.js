import HeaderBar from '../../components/common/HeaderBar';
import Screen from '../../components/common/Screen';

const ProfileScreen = () => (
  <Screen>
    <HeaderBar title="Profile" />
  </Screen>
);

export default ProfileScreen;
