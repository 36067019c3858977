import {useLeaveConfirmation} from '../../hooks/useLeaveConfirmation';
import ConfirmDialog from './ConfirmDialog';

/** Intercepts any action that removes the screen while `hasChanges` is true. */
export default function DiscardChangesDialog({hasChanges}) {
  const {isConfirming, confirmLeave, cancelLeave} =
    useLeaveConfirmation(hasChanges);
  return (
    <ConfirmDialog
      isVisible={isConfirming}
      isDestructive
      icon="create"
      title="Discard your changes?"
      message="What you've entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={confirmLeave}
      onClose={cancelLeave}
    />
  );
}
