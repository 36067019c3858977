import {StyleSheet, View} from 'react-native';
import {AppText, EventRow, IconDisc, ListRow, RowGroup} from '../../components';
import {useHasPassed} from '../../hooks/useCountdown';
import {spacing} from '../../theme';
import {formatDateTime} from '../../utils/dateTime';
import {formatExactAmount} from '../../utils/price';

function AmountLine({label, amount, ...textProps}) {
  return (
    <View accessible style={styles.amountLine}>
      <AppText {...textProps}>{label}</AppText>
      <AppText {...textProps}>{amount}</AppText>
    </View>
  );
}

function CancellationRow({booking}) {
  const isFree = booking.amountPence === 0;
  const isClosed = useHasPassed(booking.cancellableUntil);
  if (isClosed) {
    return (
      <ListRow
        leading={<IconDisc icon="time-outline" tone="accent" />}
        title="This ticket can't be cancelled"
        subtitle="The event starts in under 48 hours"
      />
    );
  }
  return (
    <ListRow
      leading={<IconDisc icon="refresh" />}
      title={
        isFree
          ? 'Free to cancel if plans change'
          : 'Full refund if plans change'
      }
      subtitle={`Cancel by ${formatDateTime(
        booking.cancellableUntil,
        booking.event.timeZone,
      )}`}
    />
  );
}

export default function OrderSummary({booking}) {
  const {event, amountPence, currency} = booking;
  const amount =
    amountPence === 0 ? 'Free' : formatExactAmount(amountPence, currency);
  return (
    <>
      <RowGroup>
        <EventRow
          event={event}
          subtitle={[
            formatDateTime(event.startsAt, event.timeZone),
            `${event.venueName}, ${event.city}`,
          ]}
        />
        <View style={styles.amounts}>
          <AmountLine label="1 ticket" amount={amount} color="textSecondary" />
          <AmountLine label="Total" amount={amount} variant="heading" />
        </View>
      </RowGroup>
      <RowGroup>
        <CancellationRow booking={booking} />
        {amountPence > 0 && (
          <ListRow
            leading={<IconDisc icon="lock-closed-outline" />}
            title="Secure card payment"
            subtitle="Wellmet never sees your card number"
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  amounts: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  amountLine: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
