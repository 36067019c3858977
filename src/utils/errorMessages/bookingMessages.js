export const bookingMessages = {
  sold_out: 'Sorry, the last seat has just gone.',
  seats_available: 'Good news: a seat has just come free.',
  already_booked: 'You already have a ticket for this event.',
  event_cancelled: 'This event has been cancelled.',
  event_started: 'This event has already started.',
  profile_incomplete: 'Finish your profile before you book.',
  outside_age_band: "This event isn't for your age group.",
  sale_not_open: "Tickets aren't on sale yet.",
  early_access_required: 'Only early-access members can book just now.',
  cancellation_closed:
    'Tickets can be cancelled until 48 hours before the event starts.',

  // Payment
  hold_expired: 'Your seat is no longer held.',
  already_paid: "You've already paid for this ticket.",
  payment_not_required: "This ticket is free, so there's nothing to pay.",
  payment_unavailable:
    "Card payments aren't working just now. Your seat is still held, so try again in a moment.",
};
