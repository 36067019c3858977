import {
  OfflineBanner,
  PatternHeader,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import {useEventDashboard} from '../../../hooks/useHosting';
import {radii, sizes} from '../../../theme';
import {COVER_HEIGHT} from './CoverField';
import EventForm from './EventForm';

function EditorSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={COVER_HEIGHT} radius={radii.card} />
      <Skeleton width="20%" />
      <Skeleton height={sizes.field} />
      <Skeleton width="20%" />
      <Skeleton height={sizes.touchTarget} radius={radii.round} />
      <Skeleton width="20%" />
      <Skeleton height={sizes.field} />
    </SkeletonGroup>
  );
}

function SavedEventForm({eventId, onSaved}) {
  const dashboardQuery = useEventDashboard(eventId);
  return (
    <QueryState query={dashboardQuery} skeleton={<EditorSkeleton />}>
      {event => <EventForm event={event} onSaved={onSaved} />}
    </QueryState>
  );
}

export default function EventEditorScreen({route, navigation}) {
  const eventId = route.params?.eventId;

  function leaveEditor(savedEventId) {
    if (!navigation.isFocused()) {
      return;
    }
    if (eventId) {
      navigation.goBack();
    } else {
      navigation.replace('EventDashboard', {eventId: savedEventId});
    }
  }

  if (eventId) {
    return (
      <Screen header={<PatternHeader title="Edit event" />}>
        <SavedEventForm eventId={eventId} onSaved={leaveEditor} />
      </Screen>
    );
  }
  return (
    <Screen header={<PatternHeader title="New event" />}>
      <OfflineBanner />
      <EventForm onSaved={leaveEditor} />
    </Screen>
  );
}
