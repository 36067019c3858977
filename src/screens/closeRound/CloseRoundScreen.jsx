import {
  Card,
  EventRow,
  PatternHeader,
  QueryState,
  RowSkeleton,
  Screen,
  ScrollContent,
  SkeletonGroup,
  TextCardSkeleton,
} from '../../components';
import {useMatchingRoundQuery} from '../../hooks/useMatchingRound';
import {formatDateTime} from '../../utils/dateTime';
import CloseRoundFooter from './CloseRoundFooter';
import RoundProgress from './RoundProgress';
import RoundResult from './RoundResult';
import UnsentScansWarning from './UnsentScansWarning';

function RoundSkeleton() {
  return (
    <SkeletonGroup>
      <RowSkeleton />
      <TextCardSkeleton />
      <TextCardSkeleton lineCount={5} />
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
