import Button from '../../components/common/Button';
import HeaderBar from '../../components/common/HeaderBar';
import List from '../../components/common/List';
import RowsSkeleton from '../../components/common/RowsSkeleton';
import Screen from '../../components/common/Screen';
import MemberRow from '../../components/MemberRow';
import {unblockMember, useBlockedMembers} from '../../hooks/useBlocks';

const EMPTY = {
  icon: 'account-check-outline',
  title: "You haven't blocked anyone",
  message: 'To block someone, open the "…" menu on their profile or comment.',
};

const renderMember = ({item: member}) => (
  <MemberRow
    member={member}
    trailing={
      <Button
        small
        variant="outline"
        title="Unblock"
        label={`Unblock ${member.displayName}`}
        onPress={() => unblockMember(member)}
      />
    }
  />
);

/** The members whom this one has blocked, each with Unblock. */
const BlockedMembersScreen = () => (
  <Screen>
    <HeaderBar title="Blocked members" />
    <List
      query={useBlockedMembers()}
      renderItem={renderMember}
      skeleton={<RowsSkeleton members count={3} />}
      empty={EMPTY}
    />
  </Screen>
);

export default BlockedMembersScreen;
