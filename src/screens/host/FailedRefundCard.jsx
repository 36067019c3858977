import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, IconDisc, ListRow, RowGroup} from '../../components';
import {useRetryRefund} from '../../hooks/useHosting';
import {spacing} from '../../theme';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatExactAmount} from '../../utils/price';
import {showErrorToast, showSuccessToast} from '../../utils/toast';
import {getAttendeeName} from './hostLabels';

/** Keyed by the card processor's failure reason. */
const FAILURE_MESSAGES = {
  expired_or_canceled_card: 'Their card has expired or been cancelled.',
  lost_or_stolen_card: 'Their card was reported lost or stolen.',
  insufficient_funds: 'Your balance with the card processor was too low.',
  declined: 'Their bank declined the refund.',
  charge_for_pending_refund_disputed:
    'They disputed the payment with their bank.',
};
const DEFAULT_FAILURE_MESSAGE = "The card processor couldn't make this refund.";

export default function FailedRefundCard({refund}) {
  const navigation = useNavigation();
  const retryRefund = useRetryRefund();
  const name = getAttendeeName(refund);
  const openMember = () =>
    navigation.navigate('MemberDetail', {userId: refund.userId});

  // The refreshed list unmounts this card, after which mutate's own callbacks would not run.
  async function handleRetry() {
    try {
      await retryRefund.mutateAsync(refund.id);
      showSuccessToast('Refund sent again');
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <RowGroup>
      <ListRow
        title={`${name} · ${formatExactAmount(
          refund.amountPence,
          refund.currency,
        )}`}
        subtitle={refund.eventTitle}
        leading={<IconDisc icon="card-outline" tone="error" />}
        onPress={refund.firstName ? openMember : undefined}
      />
      <View style={styles.body}>
        <View>
          <AppText>
            {FAILURE_MESSAGES[refund.failureReason] ?? DEFAULT_FAILURE_MESSAGE}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            selectable>{`Reference ${refund.chargeRef}`}</AppText>
        </View>
        <Button
          label="Retry refund"
          accessibilityLabel={`Retry refund for ${name}`}
          icon="refresh"
          variant="secondary"
          size="small"
          isLoading={retryRefund.isPending}
          onPress={handleRetry}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
