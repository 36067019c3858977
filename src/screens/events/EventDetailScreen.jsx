import {useEffect} from 'react';
import {PatternHeader, QueryState, Screen} from '../../components';
import {useHasPassed} from '../../hooks/useCountdown';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useEvent} from '../../hooks/useEvents';
import EventActionBar from './EventActionBar';
import EventBannerLayout from './EventBannerLayout';
import EventDetailSkeleton from './EventDetailSkeleton';
import EventOverview from './EventOverview';
import {getSaleOpeningTime, isAwaitingSale} from './viewerActions';

/** Enables the Buy button for a viewer who waits on this screen for the sale to open. */
function useRefetchAtSaleOpening({data: event, refetch}) {
  const user = useCurrentUser();
  const hasSaleOpened = useHasPassed(
    event && isAwaitingSale(event) ? getSaleOpeningTime(event, user) : null,
  );

  useEffect(() => {
    if (hasSaleOpened) {
      refetch();
    }
  }, [hasSaleOpened, refetch]);
}

export default function EventDetailScreen({route}) {
  const eventQuery = useEvent(route.params.eventId);
  const event = eventQuery.data;
  useRefetchAtSaleOpening(eventQuery);

  if (!event) {
    return (
      <Screen header={<PatternHeader title="Event" />}>
        <QueryState query={eventQuery} skeleton={<EventDetailSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen key={event.id} footer={<EventActionBar event={event} />}>
      <EventBannerLayout event={event} onRefresh={eventQuery.refetch}>
        <EventOverview event={event} />
      </EventBannerLayout>
    </Screen>
  );
}
