import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  ErrorText,
  MutationDialog,
  Spinner,
  StatFigure,
} from '../../../components';
import {
  useCancelEvent,
  useCancellationPreview,
} from '../../../hooks/useHosting';
import {spacing} from '../../../theme';
import {getErrorMessage} from '../../../utils/errorMessages';
import {formatAmount} from '../../../utils/price';

function RefundPreview({query}) {
  if (query.isError && !query.isFetching) {
    return (
      <>
        <ErrorText message={getErrorMessage(query.error)} />
        <Button
          label="Count the refunds again"
          icon="refresh"
          variant="text"
          size="small"
          onPress={query.refetch}
        />
      </>
    );
  }
  const refunds = query.isFetching ? null : query.data;
  return (
    <Card tone="neutral" style={styles.figures}>
      {refunds ? (
        <>
          <StatFigure
            label={refunds.refundCount === 1 ? 'Refund' : 'Refunds'}
            value={refunds.refundCount}
          />
          <StatFigure
            label="In total"
            value={formatAmount(refunds.refundPence, refunds.currency)}
          />
        </>
      ) : (
        <Spinner aria-label="Counting refunds" />
      )}
    </Card>
  );
}

/** Cancelling is disabled until an up-to-date refund count and total are on screen. */
export default function CancelEventDialog({event, isVisible, onClose}) {
  const cancelEvent = useCancelEvent();
  const previewQuery = useCancellationPreview(event.id, {
    isEnabled: isVisible && !cancelEvent.isPending,
  });
  return (
    <MutationDialog
      mutation={cancelEvent}
      variables={event.id}
      isVisible={isVisible}
      icon="close"
      isDestructive
      title="Cancel this event?"
      message="We'll refund every ticket in full and tell everyone who's booked or waiting. This can't be undone."
      confirmLabel={
        previewQuery.data?.refundCount === 0
          ? 'Yes, cancel it'
          : 'Cancel and refund'
      }
      cancelLabel="Keep event"
      successMessage="Event cancelled"
      isConfirmDisabled={!previewQuery.isSuccess || previewQuery.isFetching}
      onClose={onClose}>
      <RefundPreview query={previewQuery} />
    </MutationDialog>
  );
}

const styles = StyleSheet.create({
  figures: {
    minHeight: 78,
    marginTop: spacing.sm,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
