import {useIsOffline} from '../hooks/useIsOffline';
import {isOfflineError} from '../services/ApiError';
import EmptyState from './EmptyState';
import FailureState from './FailureState';
import ListSkeleton from './ListSkeleton';
import OfflineBanner from './OfflineBanner';
import ScrollContent from './ScrollContent';

/** Calls `children(data)` whenever `query` has data, even if its latest refetch failed. */
export default function QueryState({
  query,
  skeleton = <ListSkeleton />,
  offlineMessage,
  offlineDetail = "This will load as soon as you're back online.",
  children,
}) {
  const isOffline = useIsOffline();

  if (query.data !== undefined) {
    return (
      <>
        <OfflineBanner message={offlineMessage} />
        {children(query.data)}
      </>
    );
  }
  if (isOffline || isOfflineError(query.error)) {
    return (
      <ScrollContent>
        <EmptyState
          icon="cloud-offline-outline"
          badgeIcon="wifi"
          title="You're offline"
          message={offlineDetail}
          // No reconnection follows a single lost request, so nothing else would refetch.
          actionLabel={isOffline ? undefined : 'Try again'}
          onAction={query.refetch}
        />
      </ScrollContent>
    );
  }
  if (query.isError) {
    return (
      <ScrollContent>
        <FailureState error={query.error} onRetry={query.refetch} />
      </ScrollContent>
    );
  }
  return skeleton;
}
