import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppText, ListRow, RowGroup, Section} from '../../../components';
import {spacing} from '../../../theme';
import {formatExactAmount} from '../../../utils/price';

const DEDUCTION_LABELS = {
  refundedPence: 'Refunded',
  refundPendingPence: 'Refunds on their way',
  refundFailedPence: 'Failed refunds, still owed',
  disputedPence: 'Disputed',
};

function AmountLine({
  label,
  amount,
  variant = 'body',
  color = 'textSecondary',
}) {
  return (
    <View accessible aria-label={`${label}: ${amount}`} style={styles.line}>
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} color={color}>
        {amount}
      </AppText>
    </View>
  );
}

/** Reads as a sum: card payments, less each deduction, equal the amount taken. */
export default function PaymentsSection({event}) {
  const navigation = useNavigation();
  const {payments, currency} = event;
  const formatPence = pence => formatExactAmount(pence, currency);
  const formatDeduction = pence =>
    `${pence > 0 ? '−' : ''}${formatPence(pence)}`;
  const deductions = Object.entries(DEDUCTION_LABELS).filter(
    ([name]) => name === 'refundedPence' || payments[name] > 0,
  );

  return (
    <Section title="Money">
      <RowGroup>
        <View style={styles.lines}>
          <AmountLine
            label="Card payments"
            amount={formatPence(payments.chargedPence)}
          />
          {deductions.map(([name, label]) => (
            <AmountLine
              key={name}
              label={label}
              amount={formatDeduction(payments[name])}
            />
          ))}
        </View>
        <View style={styles.lines}>
          <AmountLine
            label="Taken"
            amount={formatPence(payments.revenuePence)}
            variant="heading"
            color="text"
          />
          {payments.forfeitedPence > 0 && (
            <AmountLine
              label="Of which forfeited"
              amount={formatPence(payments.forfeitedPence)}
              variant="caption"
            />
          )}
        </View>
        {payments.refundFailedPence > 0 && (
          <ListRow
            title="Review failed refunds"
            icon="alert-circle-outline"
            isDestructive
            onPress={() => navigation.navigate('FailedRefunds')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  lines: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
});
