export const rotationMessages = {
  no_pairings: "There aren't two guests here who can meet yet.",
  rotation_changed: 'A round has just started on another phone. Try again.',
  rotation_unavailable: 'A rotation needs a published speed dating event.',
  too_many_participants: 'A rotation can seat up to 80 guests.',
};
