import HeaderBar from '../../components/common/HeaderBar';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import {useProfile} from '../../hooks/useProfile';
import {useMemberId} from '../../state/session';
import MemberList from './components/MemberList';

const OPTIONS = [
  {value: 'followers', title: 'Followers'},
  {value: 'following', title: 'Following'},
];

/** Those who follow a member, or whom that member follows. */
const MembersScreen = ({route, navigation}) => {
  const {idOrHandle, list} = route.params;
  const {data: profile} = useProfile(idOrHandle);
  const isOwn = profile?.id === useMemberId();
  return (
    <Screen>
      <HeaderBar title={profile?.displayName ?? 'Members'}>
        <SegmentedControl
          label="List"
          options={OPTIONS}
          value={list}
          onChange={value => navigation.setParams({list: value})}
        />
      </HeaderBar>
      <MemberList
        key={list}
        idOrHandle={idOrHandle}
        list={list}
        isOwn={isOwn}
        profile={profile}
      />
    </Screen>
  );
};

export default MembersScreen;
