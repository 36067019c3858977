export const checkInMessages = {
  unknown_code: 'Check the code, or find them on the guest list.',
  wrong_event: 'This ticket is for a different event.',
  ticket_not_paid: "This booking hasn't been paid for.",
  ticket_refunded: 'This ticket was cancelled or refunded.',
  attendee_suspended: "This guest's account has been suspended.",
  already_checked_in: 'Already checked in',
  wrong_day: 'Guests can only check in on the day of the event.',
  check_in_closed: 'Check-in has closed for this event.',
  not_in_saved_roster:
    "It isn't on the guest list saved on this phone. Try again with a signal.",
};
