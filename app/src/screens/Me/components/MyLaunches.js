import {StyleSheet} from 'react-native';
import Button from '../../../components/common/Button';
import NoLaunchesYet from '../../../components/NoLaunchesYet';
import ProductRow from '../../../components/ProductRow';
import {SPACE} from '../../../constants/theme';
import {
  isScheduled,
  useLiveRank,
  useMyLaunches,
} from '../../../hooks/useMyProducts';
import {useToday} from '../../../state/clock';
import {openWebsite} from '../../../state/links';
import Countdown from './Countdown';
import GroupedList from './GroupedList';
import UpvotedLink from './UpvotedLink';

const manageOnWebsite = () => openWebsite('/launches');

const LiveRow = ({product, onRejoin}) => {
  useLiveRank(product, onRejoin);
  return <ProductRow highlighted product={product} showDayRank showDay />;
};

/** The member's launches: scheduled, live today, and past. */
const MyLaunches = () => {
  const query = useMyLaunches();
  const today = useToday();

  const groupOf = product => {
    if (isScheduled(product)) {
      return 'Scheduled';
    }
    return product.launchDay === today ? 'Live today' : 'Launched';
  };

  const renderRow = product => {
    if (isScheduled(product)) {
      return (
        <ProductRow
          product={product}
          showDay
          trailing={<Countdown day={product.launchDay} />}
          onPress={manageOnWebsite}
        />
      );
    }
    return product.launchDay === today ? (
      <LiveRow product={product} onRejoin={query.refetch} />
    ) : (
      <ProductRow product={product} showDayRank showDay />
    );
  };

  return (
    <GroupedList
      query={query}
      groupOf={groupOf}
      renderRow={renderRow}
      header={<UpvotedLink />}
      empty={<NoLaunchesYet />}
      footer={
        query.data?.pages[0].items.length > 0 && (
          <Button
            variant="outline"
            icon="open-in-new"
            title="Manage launches on the website"
            onPress={manageOnWebsite}
            style={styles.manage}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  manage: {marginHorizontal: SPACE.md, marginVertical: SPACE.xs},
});

export default MyLaunches;
