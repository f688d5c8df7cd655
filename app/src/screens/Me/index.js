import Screen from '../../components/common/Screen';
import {useMemberId} from '../../state/session';
import Activity from './components/Activity';
import Feed from './components/Feed';
import MeHeader from './components/MeHeader';
import MyLaunches from './components/MyLaunches';
import Welcome from './components/Welcome';

const LISTS = new Map([
  ['launches', MyLaunches],
  ['following', Feed],
  ['activity', Activity],
]);

/** The member's own page, or for a guest the way to sign in. */
const MeScreen = ({route, navigation}) => {
  const memberId = useMemberId();
  const tab = LISTS.has(route.params?.tab) ? route.params.tab : 'launches';
  const ChosenList = LISTS.get(tab);
  return (
    <Screen key={memberId}>
      {memberId ? (
        <>
          <MeHeader
            memberId={memberId}
            tab={tab}
            onChangeTab={value => navigation.setParams({tab: value})}
          />
          <ChosenList />
        </>
      ) : (
        <Welcome />
      )}
    </Screen>
  );
};

export default MeScreen;
