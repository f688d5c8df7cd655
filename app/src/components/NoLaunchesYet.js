import {openWebsite} from '../state/links';
import EmptyState from './common/EmptyState';

/** What a member sees in place of their own launches before the first one. */
const NoLaunchesYet = () => (
  <EmptyState
    icon="rocket-launch-outline"
    title="You haven't launched anything yet."
    message="Submit a product on the website, then follow its day from here."
    action={{
      title: 'Submit on the website',
      icon: 'open-in-new',
      onPress: () => openWebsite('/submit'),
    }}
  />
);

export default NoLaunchesYet;
