import {dayOf} from '../../../../../domain/days.js';
import List from '../../../components/common/List';
import SectionLabel from '../../../components/common/SectionLabel';
import Honours from '../../../components/Honours';
import NoLaunchesYet from '../../../components/NoLaunchesYet';
import ProductRow from '../../../components/ProductRow';
import {useOpen} from '../../../hooks/useOpen';
import {formatDay} from '../../../utils/dates';

const renderLaunch = ({item}) => (
  <ProductRow product={item} showDayRank showDay />
);

/** A profile's honours and launches, each with its day and rank. */
const Launches = ({profile, isSelf, ...listProps}) => {
  const open = useOpen();
  const noneYet = {
    icon: 'rocket-launch-outline',
    title: 'No launches yet.',
    message: `On Sunup since ${formatDay(dayOf(profile.createdAt))}.\nTheir first launch will show here.`,
    action: {
      variant: 'outline',
      title: "See today's launches",
      onPress: () => open.day(),
    },
  };
  return (
    <List
      header={
        <>
          <Honours profile={profile} />
          {profile.launchCount > 0 && <SectionLabel title="Launches" />}
        </>
      }
      renderItem={renderLaunch}
      empty={isSelf ? <NoLaunchesYet /> : noneYet}
      {...listProps}
    />
  );
};

export default Launches;
