import {ConfirmDialog} from '../../components';
import {getErrorMessage} from '../../utils/errorMessages';
import {showSuccessToast} from '../../utils/toast';

/** A confirmation that runs `mutation` with `variables`, and stays open to show a failure. */
export default function MutationDialog({
  mutation,
  variables,
  successMessage,
  onClose,
  onSuccess = onClose,
  ...dialogProps
}) {
  // mutate() drops its callbacks on unmount, and a success can remove the owning screen.
  async function handleConfirm() {
    try {
      await mutation.mutateAsync(variables);
    } catch {
      // The dialog renders mutation.error.
      return;
    }
    showSuccessToast(successMessage);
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
      error={mutation.isError ? getErrorMessage(mutation.error) : null}
      onConfirm={handleConfirm}
      onClose={handleClose}
      {...dialogProps}
    />
  );
}
