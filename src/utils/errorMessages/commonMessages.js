function formatRetryTime({retryAfterSeconds}) {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount > 1 ? `in ${minuteCount} minutes` : 'in a minute';
}

export const commonMessages = {
  offline: "You're offline",
  validation_failed: 'Some details need another look.',
  unauthenticated: 'Please sign in again.',
  forbidden: "You don't have access to this.",
  not_found: "We couldn't find that. It may have been removed.",
  rate_limited: error =>
    `That's a lot of tries. Try again ${formatRetryTime(error)}.`,
  body_too_large: "That's too much to send. Shorten it and try again.",
  service_unavailable: "We're very busy just now. Try again in a moment.",

  // Sign-in
  invalid_code: "That code isn't right. Check it and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  verification_locked: error =>
    `Too many wrong codes. Try again ${formatRetryTime(error)}.`,
  account_suspended: 'This account has been suspended.',
  mail_unavailable: "We couldn't send your code. Try again in a moment.",

  // Photos
  invalid_photo: "We couldn't read that photo. Try another one.",
  photo_too_large: 'That photo is too large. Choose one under 10 MB.',

  // Fields
  required: 'Please fill this in',
  too_short: 'This is too short',
  too_long: 'This is too long',
  too_small: 'This is too low',
  too_large: 'This is too high',
  invalid: "This doesn't look right",
  under_18: '18+ only',
};
