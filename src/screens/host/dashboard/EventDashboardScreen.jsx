import {
  IconButton,
  PatternHeader,
  QueryState,
  Screen,
  ScrollContent,
} from '../../../components';
import {useEventDashboard} from '../../../hooks/useHosting';
import {shareEvent} from '../../../services/eventSharing';
import HostSkeleton from '../HostSkeleton';
import DashboardFooter from './DashboardFooter';
import EventLinks from './EventLinks';
import ManageSection from './ManageSection';
import OverviewCard from './OverviewCard';
import PaymentsSection from './PaymentsSection';

export default function EventDashboardScreen({route}) {
  const dashboardQuery = useEventDashboard(route.params.eventId);
  const shareButton = dashboardQuery.data?.status === 'published' && (
    <IconButton
      icon="share-outline"
      label="Share event"
      variant="onNavy"
      onPress={() => shareEvent(dashboardQuery.data)}
    />
  );

  return (
    <Screen header={<PatternHeader title="Dashboard" right={shareButton} />}>
      <QueryState
        query={dashboardQuery}
        skeleton={<HostSkeleton />}
        offlineMessage="Offline – showing saved figures">
        {event => (
          <>
            <ScrollContent onRefresh={dashboardQuery.refetch}>
              <OverviewCard event={event} />
              {event.status !== 'draft' && <EventLinks event={event} />}
              {event.payments.chargedPence > 0 && (
                <PaymentsSection event={event} />
              )}
              <ManageSection event={event} />
            </ScrollContent>
            <DashboardFooter event={event} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
