export const accountMessages = {
  last_staff_account:
    'This is the only staff account. Make someone else staff first.',
  self_suspension: "You can't suspend your own account.",
  report_resolved: 'Someone has already dealt with this report.',
  photo_not_on_profile: 'That photo is no longer on their profile.',
  address_unknown:
    'They deleted their account before this report, so there is nothing to suspend.',
};
