import {useOpen} from '../../hooks/useOpen';
import {retryQuery} from '../../hooks/useRefresh';
import {OFFLINE} from '../../services/api';
import {useIsOffline} from '../../state/connectivity';
import EmptyState from './EmptyState';
import RowsSkeleton from './RowsSkeleton';

const Gone = ({message}) => {
  const open = useOpen();
  return (
    <EmptyState
      icon="weather-sunset-down"
      title={message}
      message="It may have been removed, or the link may be wrong."
      action={{title: "See today's launches", onPress: () => open.day()}}
    />
  );
};

/**
 * What shows while a query has no data: its skeleton, or that the app is
 * offline, or an error with Retry, or "no longer available" after a 404.
 * `offline` overrides the offline state's words.
 */
const QueryState = ({query, skeleton = <RowsSkeleton />, offline}) => {
  const isOffline = useIsOffline();
  const {error, isFetching} = query;
  const retry = {title: 'Retry', onPress: () => retryQuery(query)};

  if (error?.status === 404) {
    return <Gone message={error.message} />;
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={OFFLINE.message}
        message="This isn't saved on your device yet. It will load when you're back online."
        action={retry}
        {...offline}
      />
    );
  }
  if (error && !isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This didn't load"
        message={error.message}
        action={retry}
      />
    );
  }
  return skeleton;
};

export default QueryState;
