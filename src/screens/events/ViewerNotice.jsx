import {NoticeCard} from '../../components';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useWaitlistEntries} from '../../hooks/useWaitlist';
import {formatDateTime} from '../../utils/dateTime';
import {getListItems} from '../../utils/pagination';
import {formatOrdinal} from '../../utils/text';
import {getSaleOpeningTime} from './viewerActions';

function WaitlistNotice({eventId}) {
  const entry = getListItems(useWaitlistEntries().data).find(
    ({event}) => event.id === eventId,
  );
  return (
    <NoticeCard
      icon="hourglass"
      title={
        entry
          ? `You're ${formatOrdinal(entry.position)} in line`
          : "You're on the waitlist"
      }
      message="When your turn comes, we'll e-mail you and hold a seat for up to 2 hours."
    />
  );
}

/** Explains a viewer action that its button alone does not. */
export default function ViewerNotice({event}) {
  const user = useCurrentUser();
  const openingTime = formatDateTime(
    getSaleOpeningTime(event, user),
    event.timeZone,
  );

  switch (event.viewerAction) {
    case 'cancelled':
      return (
        <NoticeCard
          icon="close"
          tone="error"
          title="This event has been cancelled"
          message="We're sorry. Every ticket is refunded in full."
        />
      );
    case 'accept_offer':
      return (
        <NoticeCard
          icon="sparkles"
          title="A seat has come free"
          message="It's yours if you accept in time."
        />
      );
    case 'on_waitlist':
      return <WaitlistNotice eventId={event.id} />;
    case 'await_public_sale':
      return (
        <NoticeCard
          icon="flash"
          title="Early-access members go first"
          message={`You can book from ${openingTime}.`}
        />
      );
    case 'sale_not_open':
      return (
        <NoticeCard
          icon="time"
          title="Not on sale yet"
          message={`You can book from ${openingTime}.`}
        />
      );
    default:
      return null;
  }
}
