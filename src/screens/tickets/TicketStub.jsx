import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {AppText, IconDisc} from '../../components';
import {useHasPassed} from '../../hooks/useCountdown';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {colors, spacing} from '../../theme';
import {formatBookingCode} from '../../utils/text';
import BookingChip from './BookingChip';
import {describeInactiveTicket} from './describeInactiveTicket';

const QR_CODE_SIZE = 184;
const COMPACT_QR_CODE_SIZE = 147;

function InactiveStub({booking}) {
  const {icon, tone, title, message} = describeInactiveTicket(booking);
  return (
    <View aria-live="polite" style={[styles.stub, styles.inactiveStub]}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <AppText variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <AppText selectable variant="caption" color="textSecondary">
        {`Ticket code ${formatBookingCode(booking.code)}`}
      </AppText>
    </View>
  );
}

/** Shows the QR code while the ticket admits its holder, and otherwise what became of it. */
export default function TicketStub({booking}) {
  const {status, code, event} = booking;
  const hasEventEnded = useHasPassed(event.endsAt);
  const isCompact = useIsCompactScreen();

  if (hasEventEnded || !['paid', 'checked_in'].includes(status)) {
    return <InactiveStub booking={booking} />;
  }
  return (
    <View style={styles.stub}>
      <View
        accessible
        role="img"
        aria-label="Ticket QR code"
        style={styles.qrCode}>
        <QRCode
          value={code}
          size={isCompact ? COMPACT_QR_CODE_SIZE : QR_CODE_SIZE}
          color={colors.text}
          backgroundColor={colors.surface}
        />
      </View>
      <AppText selectable variant="title" align="center" style={styles.code}>
        {formatBookingCode(code)}
      </AppText>
      <BookingChip
        booking={booking}
        note={status === 'paid' && 'works offline'}
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stub: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: 0,
  },
  inactiveStub: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  qrCode: {padding: spacing.md},
  code: {letterSpacing: 3},
  chip: {alignSelf: 'center'},
});
