import {ConfirmDialog} from '../../components';
import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';
import {useLeaveWaitlist} from '../../hooks/useWaitlist';

export default function LeaveWaitlistDialog({eventId, isVisible, onClose}) {
  const leaveMutation = useLeaveWaitlist(eventId);
  const errorMessage = useMutationErrorMessage(leaveMutation.error);
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      icon="hourglass-outline"
      title="Leave the waitlist?"
      message="You'll lose your place. If you join again, you'll start at the back."
      confirmLabel="Leave"
      cancelLabel="Keep my place"
      isLoading={leaveMutation.isPending}
      error={errorMessage}
      onConfirm={() => leaveMutation.mutate(undefined, {onSuccess: onClose})}
      onClose={onClose}
    />
  );
}
