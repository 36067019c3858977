export const hostMessages = {
  event_not_editable:
    "This event is over or cancelled, so it can't be changed.",
  event_has_bookings:
    "Someone has already booked, so this event can't go back to draft.",
  not_refundable: 'This ticket has already been cancelled.',
  refund_not_failed: 'This refund has already been sent again.',
  feedback_not_allowed: 'Only guests who were checked in can leave feedback.',
  feedback_not_open: "We'll ask how it went once the event has ended.",

  // Event fields
  start_in_past: 'Choose a start in the future',
  start_day_locked: "Guests have checked in, so the day can't change",
  end_locked: "Picks have opened, so the end can't change",
  end_before_start: 'The end must be after the start',
  duration_too_long: 'An event can last up to 7 days',
  below_minimum_age: "Max age can't be below min age",
  excludes_younger_attendee:
    'A booked guest would be under this age on the day',
  excludes_older_attendee: 'A booked guest would be over this age on the day',
  below_booked_seats: 'More seats than this are already taken',
  below_minimum_charge: 'A ticket is either free or at least 30p',
  quota_above_capacity: "A cap can't be more than the number of seats",
  quota_below_booked_seats:
    "A cap can't be less than the seats that group has already taken",
  pairing_format_locked:
    "The dating format can't change once someone has booked",
  after_public_sale: 'Early access must open before the public sale',
  sale_after_start: 'The sale must open before the event starts',
};
