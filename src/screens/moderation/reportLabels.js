export const REPORT_REASONS = {
  harassment: {
    title: 'Harassment',
    description: 'Threats or pressure',
    icon: 'hand-left-outline',
  },
  fake: {
    title: 'Fake profile',
    description: 'An impostor or a scam',
    icon: 'person-remove-outline',
  },
  offensive: {
    title: 'Offensive content',
    description: 'Hateful or explicit',
    icon: 'eye-off-outline',
  },
  other: {
    title: 'Something else',
    description: "It just didn't feel right",
    icon: 'ellipsis-horizontal-circle-outline',
  },
};

export const REPORT_RESOLUTIONS = {
  dismissed: {label: 'Dismissed', icon: 'checkmark', tone: 'success'},
  photo_removed: {label: 'Photo removed', icon: 'image', tone: 'accent'},
  suspended: {label: 'Account suspended', icon: 'ban', tone: 'error'},
};

/** A member has no first name before profile setup, and no address either after deletion. */
export function getMemberName(member) {
  return member.firstName ?? member.email ?? 'Deleted account';
}
