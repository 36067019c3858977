import {
  FormScreen,
  PatternHeader,
  QueryState,
  Screen,
  ScrollContent,
} from '../../components';
import {useHasPassed} from '../../hooks/useCountdown';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useIsKeyboardVisible} from '../../hooks/useKeyboard';
import {useSchedule} from '../../hooks/useSchedule';
import CurrentRoundSummary from './CurrentRoundSummary';
import GeneralNoteField from './GeneralNoteField';
import ScheduleRounds from './ScheduleRounds';

/** Return the attendee's running round, or else their next one. */
function useActiveRound(schedule) {
  const hasRoundEnded = useHasPassed(schedule?.roundEndsAt);
  const hasEventEnded = useHasPassed(schedule?.event.endsAt);
  if (!schedule || hasEventEnded) {
    return undefined;
  }
  const firstNumber = schedule.currentRoundNumber + (hasRoundEnded ? 1 : 0);
  return schedule.rounds.find(({number}) => number >= firstNumber);
}

export default function ScheduleScreen({route}) {
  const {eventId} = route.params;
  const query = useSchedule(eventId);
  const schedule = query.data;
  const activeRound = useActiveRound(schedule);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isOffline = useIsOffline();

  const header = (
    <PatternHeader title={schedule?.event.title ?? 'Your notes'}>
      {activeRound && !isKeyboardVisible && (
        <CurrentRoundSummary
          scheduleRound={activeRound}
          endsAt={
            activeRound.number === schedule.currentRoundNumber
              ? schedule.roundEndsAt
              : null
          }
        />
      )}
    </PatternHeader>
  );

  // Notes need nothing from the server.
  if (isOffline && !schedule) {
    return (
      <FormScreen header={header}>
        <GeneralNoteField eventId={eventId} />
      </FormScreen>
    );
  }
  return (
    <Screen header={header}>
      <QueryState
        query={query}
        offlineMessage="Offline – you can still take notes">
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            <ScheduleRounds
              schedule={schedule}
              activeRoundNumber={activeRound?.number}
            />
            <GeneralNoteField eventId={eventId} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
