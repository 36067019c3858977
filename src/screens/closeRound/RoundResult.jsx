import {EmptyState} from '../../components';
import {formatDateTime} from '../../utils/dateTime';
import RoundTotals from '../feedback/RoundTotals';

export default function RoundResult({matchingRound}) {
  const {event, closesAt} = matchingRound;

  if (event.status !== 'completed') {
    return (
      <EmptyState
        icon="heart-dislike-outline"
        badgeIcon="information"
        title="There's no round to close"
        message="Drafts and cancelled events have no picks."
      />
    );
  }

  return (
    <>
      <RoundTotals matchingRound={matchingRound} />
      <EmptyState
        icon="heart-outline"
        badgeIcon="checkmark"
        badgeTone="success"
        title="This round is closed"
        message={`Guests got their results on ${formatDateTime(
          closesAt,
          event.timeZone,
        )}.`}
      />
    </>
  );
}
