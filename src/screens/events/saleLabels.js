import {formatCount} from '../../utils/text';

const FEW_SEATS_THRESHOLD = 5;

const SALE_STATE_CHIPS = {
  not_open: {label: 'Coming soon', tone: 'neutral'},
  early_access: {label: 'Early access', tone: 'accent', icon: 'flash'},
  on_sale: {label: 'On sale', tone: 'success'},
  sold_out: {label: 'Sold out', tone: 'match'},
  closed: {label: 'Sales closed', tone: 'neutral'},
  cancelled: {label: 'Cancelled', tone: 'error'},
};

const VIEWER_ACTION_CHIPS = {
  view_ticket: {label: "You're going", tone: 'success', icon: 'ticket'},
  resume_checkout: {label: 'Seat held', tone: 'accent', icon: 'time'},
  accept_offer: {label: 'Seat offered', tone: 'accent', icon: 'time'},
  on_waitlist: {label: 'On the waitlist', tone: 'accent', icon: 'hourglass'},
};

/** Returns Chip props. */
export function getSaleChip(event) {
  return SALE_STATE_CHIPS[event.saleState];
}

/** Returns Chip props for the viewer's own booking or waitlist entry, or undefined. */
export function getViewerChip(event) {
  return VIEWER_ACTION_CHIPS[event.viewerAction];
}

export function hasFewSeatsLeft({seatsLeft}) {
  return seatsLeft > 0 && seatsLeft <= FEW_SEATS_THRESHOLD;
}

export function formatSeatsLeft(event) {
  if (event.seatsLeft === 0) {
    return 'No seats left';
  }
  const seatCount = formatCount(event.seatsLeft, 'seat');
  return hasFewSeatsLeft(event)
    ? `Only ${seatCount} left`
    : `${seatCount} left`;
}
