import {EmptyState, QueryState, Screen, ScrollContent} from '../../components';
import {usePicksQuery} from '../../hooks/usePicks';
import CandidateGrid from './CandidateGrid';
import CandidateGridSkeleton from './CandidateGridSkeleton';
import PicksEmptyState from './PicksEmptyState';
import PicksFooter from './PicksFooter';
import PicksHeader from './PicksHeader';

export default function PicksScreen({route}) {
  const query = usePicksQuery(route.params.eventId);

  if (query.error?.code === 'not_checked_in') {
    return (
      <Screen header={<PicksHeader />}>
        <ScrollContent onRefresh={query.refetch}>
          <EmptyState
            icon="qr-code-outline"
            badgeIcon="help"
            title="You weren't checked in"
            message="Picks are for guests who were checked in at the door. If you were there, tell your host."
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen header={<PicksHeader picks={query.data} />}>
      <QueryState query={query} skeleton={<CandidateGridSkeleton />}>
        {picks =>
          picks.candidates.length > 0 ? (
            <>
              <CandidateGrid picks={picks} onRefresh={query.refetch} />
              <PicksFooter picks={picks} />
            </>
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <PicksEmptyState picks={picks} />
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
