import List from '../../../components/common/List';
import RowsSkeleton from '../../../components/common/RowsSkeleton';
import MemberRow from '../../../components/MemberRow';
import {useOpen} from '../../../hooks/useOpen';
import {useProfileList} from '../../../hooks/useProfile';
import {sharePage} from '../../../state/links';

const renderMember = ({item}) => <MemberRow member={item} />;

/** One of a member's two lists. */
const MemberList = ({idOrHandle, list, profile, isOwn}) => {
  const open = useOpen();
  const query = useProfileList(idOrHandle, list);

  const findMakers = {
    variant: 'outline',
    title: "Meet today's makers",
    onPress: () => open.day(),
  };
  const shareProfile = {
    title: 'Share your profile',
    onPress: () => sharePage(`/makers/${profile.handle}`, profile.displayName),
  };
  const empty = {
    followers: {
      icon: 'account-group-outline',
      title: 'No followers yet.',
      message: `Followers get each of ${isOwn ? 'your' : "this member's"} launches in their feed.`,
      action: isOwn ? shareProfile : findMakers,
    },
    following: {
      icon: 'account-search-outline',
      title: 'Not following anyone yet.',
      message: `The makers whom ${isOwn ? 'you follow' : 'this member follows'} will show here.`,
      action: findMakers,
    },
  };

  return (
    <List
      query={query}
      renderItem={renderMember}
      skeleton={<RowsSkeleton members count={8} />}
      empty={empty[list]}
    />
  );
};

export default MemberList;
