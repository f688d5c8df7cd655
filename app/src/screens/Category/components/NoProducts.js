import {PERIOD_DAYS} from '../../../../../domain/days.js';
import EmptyState from '../../../components/common/EmptyState';
import {openWebsite} from '../../../state/links';

/** Says that a category, or the chosen period of it, has no launches. */
const NoProducts = ({category, order: {period, setPeriod}}) =>
  period === 'all' ? (
    <EmptyState
      icon={category.icon}
      title={`Nothing has launched in ${category.name} yet.`}
      message="Made something that belongs here?"
      action={{
        title: 'Submit it on the website',
        onPress: () => openWebsite('/submit'),
      }}
    />
  ) : (
    <EmptyState
      icon={category.icon}
      title={`No launches here in the last ${PERIOD_DAYS[period]} days.`}
      action={{title: 'Show all time', onPress: () => setPeriod('all')}}
    />
  );

export default NoProducts;
