import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Card, Chip, EventRow} from '../../components';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {getBookingRouteName} from '../../utils/bookingState';
import {formatDateTime} from '../../utils/dateTime';
import {formatOrdinal} from '../../utils/text';
import BookingChip from './BookingChip';

/** `row` is a booking or a waitlist entry. The card's text, status included, is its accessible name. */
function TicketRow({row}) {
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  const {event} = row;
  const isWaitlistEntry = 'position' in row;

  function handlePress() {
    if (isWaitlistEntry) {
      navigation.navigate('EventDetail', {eventId: event.id});
    } else {
      navigation.navigate(getBookingRouteName(row), {bookingId: row.id});
    }
  }

  return (
    <Card isPadded={false} onPress={handlePress}>
      <EventRow
        event={event}
        thumbnailSize={isCompact ? 56 : 78}
        subtitle={`${formatDateTime(event.startsAt, event.timeZone)} · ${
          event.city
        }`}
        hasChevron={!isCompact}>
        {isWaitlistEntry ? (
          <Chip
            icon="hourglass-outline"
            tone="accent"
            label={`Waitlist · ${formatOrdinal(row.position)} in line`}
          />
        ) : (
          <BookingChip booking={row} />
        )}
      </EventRow>
    </Card>
  );
}

export default memo(TicketRow);
