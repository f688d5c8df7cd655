import HeaderBar from '../../components/common/HeaderBar';
import Screen from '../../components/common/Screen';

const EditProfileScreen = () => (
  <Screen>
    <HeaderBar title="EditProfile" />
  </Screen>
);

export default EditProfileScreen;
