/** The user's toggles. Each is also an Android notification channel. */
export const NOTIFICATION_TOGGLES = [
  {name: 'reminders', label: 'Event reminders', icon: 'alarm-outline'},
  {name: 'matches', label: 'Matches and messages', icon: 'heart-outline'},
  {name: 'feedback', label: 'Feedback requests', icon: 'star-outline'},
  {name: 'releases', label: 'New events', icon: 'sparkles-outline'},
];
