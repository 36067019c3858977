import {ConfirmDialog} from '../../components';
import {getErrorMessage} from '../../utils/errorMessages';
import {showSuccessToast} from '../../utils/toast';

/** A ConfirmDialog that runs `mutation` with `variables`, and stays open to show a failure. */
export default function MutationDialog({
  mutation,
  variables,
  successMessage,
  onSuccess,
  onClose,
  ...dialogProps
}) {
  function closeDialog() {
    mutation.reset();
    onClose();
  }

  function handleSuccess() {
    showSuccessToast(successMessage);
    closeDialog();
    onSuccess?.();
  }

  return (
    <ConfirmDialog
      isLoading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(variables, {onSuccess: handleSuccess})}
      onClose={closeDialog}
      {...dialogProps}
    />
  );
}
