import {serverNow, useNow} from '../../state/clock';
import {useIsOffline} from '../../state/connectivity';
import {formatAgo} from '../../utils/dates';
import Banner from './Banner';
import Text from './Text';

/** Says that the app is offline, and how old a query's `dataUpdatedAt` is. */
const OfflineBanner = ({updatedAt}) => {
  const now = useNow();
  if (!useIsOffline()) {
    return null;
  }
  const fetchedAt = serverNow() - (Date.now() - updatedAt);
  return (
    <Banner icon="cloud-off-outline" title="Offline">
      {updatedAt ? (
        <Text variant="caption" color="accentInk">
          Updated {formatAgo(fetchedAt, now)}
        </Text>
      ) : null}
    </Banner>
  );
};

export default OfflineBanner;
