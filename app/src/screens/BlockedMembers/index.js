import HeaderBar from '../../components/common/HeaderBar';
import Screen from '../../components/common/Screen';

const BlockedMembersScreen = () => (
  <Screen>
    <HeaderBar title="BlockedMembers" />
  </Screen>
);

export default BlockedMembersScreen;
