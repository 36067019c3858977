import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar, Button, Card, Chip, ListRow} from '../../components';
import {spacing} from '../../theme';
import {formatPrice} from '../../utils/price';
import {formatBookingCode} from '../../utils/text';
import {getAttendeeName} from './hostLabels';

const STATE_CHIPS = {
  booked: {label: 'Booked', tone: 'neutral'},
  checked_in: {label: 'Checked in', tone: 'success'},
  refund_pending: {label: 'Refund on its way', tone: 'accent'},
  refund_failed: {label: 'Refund failed', tone: 'error'},
  refunded: {label: 'Refunded', tone: 'neutral'},
  forfeited: {label: 'Forfeited', tone: 'neutral'},
  disputed: {label: 'Disputed', tone: 'error'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

function StaffBookingRow({booking, onRefund}) {
  const name = getAttendeeName(booking);
  const actionLabel = booking.amountPence > 0 ? 'Refund' : 'Cancel';
  return (
    <Card isPadded={false}>
      <ListRow
        title={name}
        subtitle={`${formatBookingCode(booking.code)} · ${formatPrice(
          booking.amountPence,
          booking.currency,
        )}`}
        leading={<Avatar uri={booking.thumbnailUrl} name={name} size={44} />}
        trailing={
          booking.isRefundable && (
            <Button
              label={actionLabel}
              accessibilityLabel={`${actionLabel} ticket for ${name}`}
              variant="secondary"
              size="small"
              onPress={() => onRefund(booking)}
              style={styles.action}
            />
          )
        }>
        <Chip {...STATE_CHIPS[booking.state]} />
      </ListRow>
    </Card>
  );
}

export default memo(StaffBookingRow);

const styles = StyleSheet.create({
  action: {paddingHorizontal: spacing.md},
});
