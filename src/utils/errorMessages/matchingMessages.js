export const matchingMessages = {
  not_checked_in: 'This is only for guests who were checked in.',
  picks_not_open: 'Picks open when the event ends.',
  picks_closed: 'Picks have closed for this event.',
  invalid_pick:
    'Someone you picked is no longer here. Check your picks and submit again.',
  chat_closed: 'This chat has closed',
  chat_blocked: 'This match is no longer available',
};
