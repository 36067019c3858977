import {formatDateTime, formatTime, formatWeekdayTime} from './dateTime';
import {formatAmount} from './price';

function describeRefund(pence, currency) {
  return `${formatAmount(pence, currency)} is on its way back to your card.`;
}

function describeRoundResult({matchCount, eventTitle}) {
  if (matchCount === 0) {
    return {
      icon: 'people',
      tone: 'neutral',
      title: 'Your results are in',
      body: `No matches from ${eventTitle} this time. Every room is different, so do come again.`,
    };
  }
  const matches =
    matchCount === 1 ? 'a new match' : `${matchCount} new matches`;
  return {
    icon: 'heart',
    tone: 'match',
    title: "Well met! It's mutual.",
    body: `You have ${matches} from ${eventTitle}.`,
  };
}

function describeEventChange(payload) {
  const changes = [
    payload.hasTimeChanged && 'time',
    payload.hasVenueChanged && 'venue',
  ].filter(Boolean);
  const startsAt = formatDateTime(payload.startsAt, payload.timeZone);
  return {
    icon: 'calendar',
    tone: 'accent',
    title: `Change of ${changes.join(' and ')}`,
    body: `${payload.eventTitle} is now ${startsAt}, at ${payload.venueName}.`,
  };
}

const DESCRIBERS = {
  reminder_24h: ({eventTitle, startsAt, timeZone, venueName}) => {
    const time = formatWeekdayTime(startsAt, timeZone);
    return {
      icon: 'alarm',
      tone: 'neutral',
      title: 'Your event is coming up',
      body: `${eventTitle} is ${time}, at ${venueName}.`,
    };
  },
  reminder_2h: ({eventTitle, startsAt, timeZone, venueName}) => {
    const time = formatTime(startsAt, timeZone);
    return {
      icon: 'alarm',
      tone: 'accent',
      title: `See you at ${time}`,
      body: `${eventTitle} is at ${venueName}. Have your ticket ready.`,
    };
  },
  picks_open: ({eventTitle, pickDeadline, timeZone}) => {
    const deadline = formatWeekdayTime(pickDeadline, timeZone);
    return {
      icon: 'heart-half',
      tone: 'match',
      title: 'Picks are open',
      body: `Who would you see again from ${eventTitle}? Choose by ${deadline}.`,
    };
  },
  round_result: describeRoundResult,
  new_message: ({senderFirstName}) => ({
    icon: 'chatbubble-ellipses',
    tone: 'match',
    title: `New message from ${senderFirstName}`,
    body: 'Open the chat to read it and reply.',
  }),
  feedback_request: ({eventTitle}) => ({
    icon: 'star',
    tone: 'accent',
    title: 'How was it?',
    body: `Tell us what you thought of ${eventTitle}.`,
  }),
  new_event: ({eventTitle, city, startsAt, timeZone, isEarlyAccess}) => ({
    icon: isEarlyAccess ? 'flash' : 'sparkles',
    tone: isEarlyAccess ? 'accent' : 'neutral',
    title: `${isEarlyAccess ? 'Early access' : 'New event'} in ${city}`,
    body: `${eventTitle}, ${formatDateTime(startsAt, timeZone)}.`,
  }),
  ticket_confirmed: ({eventTitle}) => ({
    icon: 'ticket',
    tone: 'success',
    title: 'Ticket confirmed',
    body: `Your ticket for ${eventTitle} is ready.`,
  }),
  ticket_refunded: ({eventTitle, amountPence, currency}) => {
    const refund = amountPence ? describeRefund(amountPence, currency) : '';
    return {
      icon: 'card',
      tone: 'neutral',
      title: amountPence ? 'Your refund' : 'Ticket cancelled',
      body: `Your ticket for ${eventTitle} is cancelled. ${refund}`.trim(),
    };
  },
  charge_refunded: ({eventTitle, amountPence, currency, isDuplicate}) => {
    const reason = isDuplicate
      ? `You paid twice for ${eventTitle}.`
      : `Your seat at ${eventTitle} was released before your payment arrived.`;
    return {
      icon: 'card',
      tone: 'neutral',
      title: "We're refunding your payment",
      body: `${reason} ${describeRefund(amountPence, currency)}`,
    };
  },
  waitlist_offer: ({eventTitle, expiresAt, timeZone}) => {
    const deadline = formatTime(expiresAt, timeZone);
    return {
      icon: 'hourglass',
      tone: 'accent',
      title: 'A seat has come free',
      body: `We're holding a seat for you at ${eventTitle} until ${deadline}.`,
    };
  },
  event_changed: describeEventChange,
  event_cancelled: ({eventTitle, refundPence, currency}) => {
    const refund = refundPence ? describeRefund(refundPence, currency) : '';
    return {
      icon: 'close-circle',
      tone: 'error',
      title: 'Event cancelled',
      body: `Sorry, ${eventTitle} isn't going ahead. ${refund}`.trim(),
    };
  },
  photo_removed: () => ({
    icon: 'image',
    tone: 'error',
    title: 'We removed one of your photos',
    body: "It didn't meet our guidelines. You can add another in your profile.",
  }),
  new_report: () => ({
    icon: 'flag',
    tone: 'error',
    title: 'New report',
    body: 'A member has reported someone. Please take a look.',
  }),
};

// The server can add a kind before every phone has updated the app.
const UNKNOWN_KIND_CONTENT = {
  icon: 'notifications',
  tone: 'neutral',
  title: 'News from Wellmet',
  body: 'Update the app to read this.',
};

/** Returns the `{icon, tone, title, body}` that the inbox and the phone both show. */
export function describeNotification({kind, payload}) {
  return DESCRIBERS[kind]?.(payload) ?? UNKNOWN_KIND_CONTENT;
}
