import {useHasPassed} from '../../hooks/useCountdown';

/** Follows the server clock, so the picks link appears and disappears without a refetch. */
export function useArePicksOpen({status, event, pickDeadline}) {
  const hasEventEnded = useHasPassed(event.endsAt);
  const hasDeadlinePassed = useHasPassed(pickDeadline);
  return (
    status === 'checked_in' &&
    hasEventEnded &&
    !hasDeadlinePassed &&
    !event.matchingClosedAt
  );
}
