import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';
import {showSuccessToast} from '../../utils/toast';
import ConfirmDialog from './ConfirmDialog';

/** A confirmation that runs `mutation` with `variables`, and stays open to show a failure. */
export default function MutationDialog({
  mutation,
  variables,
  successMessage,
  onClose,
  onSuccess = onClose,
  ...dialogProps
}) {
  const errorMessage = useMutationErrorMessage(mutation.error);

  // mutate() drops its callbacks on unmount, and a success can remove the owning screen.
  async function handleConfirm() {
    try {
      await mutation.mutateAsync(variables);
    } catch {
      // The dialog renders mutation.error.
      return;
    }
    if (successMessage) {
      showSuccessToast(successMessage);
    }
    onSuccess();
  }

  function handleClose() {
    if (!mutation.isPending) {
      mutation.reset();
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isLoading={mutation.isPending}
      error={errorMessage}
      onConfirm={handleConfirm}
      onClose={handleClose}
      {...dialogProps}
    />
  );
}
