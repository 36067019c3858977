import {
  Avatar,
  Chip,
  EventRow,
  IconDisc,
  ListRow,
  RowGroup,
  Section,
} from '../../components';
import {formatDateTime} from '../../utils/dateTime';
import {formatPrice} from '../../utils/price';
import {formatCount} from '../../utils/text';

function getTicketOutcome({amountPence, currency, isRefundable}) {
  if (amountPence === 0) {
    return {label: 'Free ticket, cancelled', icon: 'close-circle'};
  }
  const price = formatPrice(amountPence, currency);
  return isRefundable
    ? {label: `You get ${price} back`, icon: 'refresh', tone: 'success'}
    : {label: `You lose ${price}`, icon: 'alert-circle', tone: 'error'};
}

function TicketRow({ticket}) {
  const {event, amountPence, isRefundable} = ticket;
  return (
    <EventRow
      event={event}
      subtitle={[
        formatDateTime(event.startsAt, event.timeZone),
        amountPence > 0 && !isRefundable && 'No refunds inside 48 hours',
      ]}>
      <Chip {...getTicketOutcome(ticket)} />
    </EventRow>
  );
}

export default function DeletionConsequences({preview}) {
  const {tickets, waitlistCount, chats} = preview;
  return (
    <>
      <Section title="Your tickets">
        <RowGroup>
          {tickets.map(ticket => (
            <TicketRow key={ticket.bookingId} ticket={ticket} />
          ))}
          {tickets.length === 0 && (
            <ListRow
              title="No upcoming tickets"
              subtitle="There's nothing to cancel or refund"
              leading={<IconDisc icon="ticket-outline" />}
            />
          )}
          {waitlistCount > 0 && (
            <ListRow
              title={`You leave ${formatCount(waitlistCount, 'waitlist')}`}
              leading={<IconDisc icon="hourglass-outline" />}
            />
          )}
        </RowGroup>
      </Section>
      <Section title="Your chats">
        <RowGroup>
          {chats.map(chat => (
            <ListRow
              key={chat.matchId}
              title={chat.firstName}
              subtitle="This chat disappears for you both"
              leading={
                <Avatar
                  uri={chat.thumbnailUrl}
                  name={chat.firstName}
                  size={44}
                />
              }
            />
          ))}
          {chats.length === 0 && (
            <ListRow
              title="No open chats"
              subtitle="Any closed ones disappear for you both"
              leading={<IconDisc icon="chatbubbles-outline" />}
            />
          )}
        </RowGroup>
      </Section>
      <Section title="Your data">
        <RowGroup>
          <ListRow
            title="What we delete"
            subtitle="Your e-mail address, profile, photos, picks, messages, notifications and feedback comments."
            leading={<IconDisc icon="trash-outline" tone="error" />}
          />
          <ListRow
            title="What we keep"
            subtitle="Bookings and payments, without your name, for our accounts. Reports and reported chats, for 12 months."
            leading={<IconDisc icon="archive-outline" />}
          />
        </RowGroup>
      </Section>
    </>
  );
}
