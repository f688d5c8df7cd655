import HeaderBar from '../../components/common/HeaderBar';
import Screen from '../../components/common/Screen';

const MembersScreen = () => (
  <Screen>
    <HeaderBar title="Members" />
  </Screen>
);

export default MembersScreen;
