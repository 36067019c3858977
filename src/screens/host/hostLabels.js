import {GENDER_LABELS, GENDER_PLURAL_LABELS} from '../../utils/labels';

export const QUOTA_LABELS = {
  ...GENDER_PLURAL_LABELS,
  non_binary: GENDER_LABELS.non_binary,
};

/** Chip props for each event phase. */
export const PHASE_CHIPS = {
  draft: {label: 'Draft', tone: 'neutral'},
  upcoming: {label: 'Published', tone: 'success'},
  event_day: {label: 'Today', tone: 'accent'},
  picks_open: {label: 'Picks open', tone: 'match'},
  completed: {label: 'Completed', tone: 'neutral'},
  cancelled: {label: 'Cancelled', tone: 'error'},
};

/** `firstName` is null once the account has been deleted. */
export function getAttendeeName({firstName}) {
  return firstName ?? 'Deleted account';
}
