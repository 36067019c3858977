import {EmptyState} from '../../components';

export default function CheckInClosedState() {
  return (
    <EmptyState
      icon="ticket-outline"
      badgeIcon="lock-closed"
      title="Check-in has closed"
      message="This event is over, so its guest list is no longer kept on this phone."
    />
  );
}
