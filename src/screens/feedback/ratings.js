export const RATINGS = [1, 2, 3, 4, 5];

export const RATING_LABELS = {
  1: 'Not for me',
  2: 'Could be better',
  3: 'It was fine',
  4: 'Really good',
  5: 'Loved it',
};
