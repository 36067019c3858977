import {formatDayMonth} from '../../utils/dateTime';

/** Returns the instant from which `user` may book `event`. */
export function getSaleOpeningTime(event, user) {
  return user.earlyAccess && event.viewerAction === 'sale_not_open'
    ? event.earlyAccessFrom
    : event.publicSaleFrom;
}

export function isAwaitingSale(event) {
  return ['sale_not_open', 'await_public_sale'].includes(event.viewerAction);
}

/** Returns the Button props for the event's `viewerAction`. */
export function getActionButtonProps(event, user) {
  const openingDate = formatDayMonth(
    getSaleOpeningTime(event, user),
    event.timeZone,
  );
  const propsByAction = {
    cancelled: {label: 'Event cancelled'},
    view_ticket: {label: 'View your ticket', icon: 'ticket'},
    started: {label: 'Sales have closed'},
    resume_checkout: {
      label: 'Finish checkout',
      icon: 'time',
      variant: 'accent',
    },
    accept_offer: {
      label: 'See your offer',
      icon: 'sparkles',
      variant: 'accent',
    },
    complete_profile: {label: 'Finish profile to book'},
    outside_age_band: {label: 'Not in your age group'},
    sale_not_open: {label: `On sale from ${openingDate}`},
    await_public_sale: {label: `Opens to all on ${openingDate}`},
    on_waitlist: {label: 'Leave waitlist', variant: 'secondary'},
    join_waitlist: {label: 'Sold out – Join waitlist'},
    buy_early_access: {
      label: 'Early access – Buy',
      icon: 'flash',
      variant: 'accent',
    },
    buy: {label: 'Buy ticket'},
  };
  return propsByAction[event.viewerAction];
}
