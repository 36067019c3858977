import {
  Card,
  EventRow,
  PatternHeader,
  QueryState,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
} from '../../components';
import {useMatchingRoundQuery} from '../../hooks/useMatchingRound';
import {radii} from '../../theme';
import {formatDateTime} from '../../utils/dateTime';
import CloseRoundFooter from './CloseRoundFooter';
import RoundProgress from './RoundProgress';
import RoundResult from './RoundResult';
import UnsentScansWarning from './UnsentScansWarning';

function RoundSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={88} radius={radii.card} />
      <Skeleton height={150} radius={radii.card} />
      <Skeleton height={200} radius={radii.card} />
    </SkeletonGroup>
  );
}

export default function CloseRoundScreen({route}) {
  const {eventId} = route.params;
  const query = useMatchingRoundQuery(eventId);

  function renderRound(matchingRound) {
    const {event} = matchingRound;
    const isPublished = event.status === 'published';
    return (
      <>
        <ScrollContent onRefresh={query.refetch}>
          {isPublished && <UnsentScansWarning eventId={eventId} />}
          <Card isPadded={false}>
            <EventRow
              event={event}
              subtitle={formatDateTime(event.startsAt, event.timeZone)}
            />
          </Card>
          {isPublished ? (
            <RoundProgress matchingRound={matchingRound} />
          ) : (
            <RoundResult matchingRound={matchingRound} />
          )}
        </ScrollContent>
        {isPublished && <CloseRoundFooter matchingRound={matchingRound} />}
      </>
    );
  }

  return (
    <Screen header={<PatternHeader title="Close round" />}>
      <QueryState query={query} skeleton={<RoundSkeleton />}>
        {renderRound}
      </QueryState>
    </Screen>
  );
}
