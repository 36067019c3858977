import {AccessibilityInfo, Platform, Vibration} from 'react-native';

const REFUSAL_TITLES = {
  unknown_code: 'Ticket not recognised',
  wrong_event: 'Wrong event',
  ticket_not_paid: 'Not paid',
  ticket_refunded: 'Ticket refunded',
  attendee_suspended: 'Account suspended',
  wrong_day: 'Not today',
  check_in_closed: 'Check-in closed',
  not_in_saved_roster: "Can't check this ticket",
};

// One pulse for success and two for a refusal. An iOS pattern lists only the pauses.
const SUCCESS_VIBRATION_MS = 80;
const REFUSAL_VIBRATION_PATTERN = Platform.select({
  ios: [0, 600],
  default: [0, 200, 120, 200],
});

/** @returns {{title: string, tone: string, icon: string}} */
export function describeOutcome(outcome) {
  if (outcome === 'checked_in') {
    return {title: 'Checked in', tone: 'success', icon: 'checkmark'};
  }
  if (outcome === 'already_checked_in') {
    return {title: 'Already checked in', tone: 'accent', icon: 'alert'};
  }
  const title = REFUSAL_TITLES[outcome] ?? 'Not checked in';
  return {title, tone: 'error', icon: 'close'};
}

/** Signals a result to staff who are not looking at the screen. */
export function announceResult({outcome}) {
  Vibration.vibrate(
    outcome === 'checked_in' ? SUCCESS_VIBRATION_MS : REFUSAL_VIBRATION_PATTERN,
  );
  AccessibilityInfo.announceForAccessibility(describeOutcome(outcome).title);
}
