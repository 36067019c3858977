import {MutationDialog} from '../../components';
import {useLeaveWaitlist} from '../../hooks/useWaitlist';

export default function LeaveWaitlistDialog({eventId, isVisible, onClose}) {
  const leaveMutation = useLeaveWaitlist(eventId);
  return (
    <MutationDialog
      mutation={leaveMutation}
      isVisible={isVisible}
      isDestructive
      icon="hourglass"
      title="Leave the waitlist?"
      message="You'll lose your place. If you join again, you'll start at the back."
      confirmLabel="Leave"
      cancelLabel="Keep my place"
      onClose={onClose}
    />
  );
}
