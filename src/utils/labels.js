export const EVENT_TYPE_LABELS = {
  speed_dating: 'Speed dating',
  party: 'Party',
  run_club: 'Run club',
  other: 'Other',
};

export const EVENT_TYPE_ICONS = {
  speed_dating: 'wine-outline',
  party: 'musical-notes-outline',
  run_club: 'walk-outline',
  other: 'sparkles-outline',
};

export const GENDER_LABELS = {
  woman: 'Woman',
  man: 'Man',
  non_binary: 'Non-binary',
};

export const GENDER_PLURAL_LABELS = {
  woman: 'Women',
  man: 'Men',
  non_binary: 'Non-binary people',
};

export const PAIRING_FORMAT_LABELS = {
  women_meet_men: 'Women meet men',
  everyone: 'Everyone meets everyone',
};

const MAX_EVENT_AGE = 99;

/** Converts `{value: label}` to the `options` prop of the input components. */
export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({value, label}));
}

export function formatAgeBand({ageMin, ageMax}) {
  return ageMax >= MAX_EVENT_AGE
    ? `Ages ${ageMin}+`
    : `Ages ${ageMin}–${ageMax}`;
}

/** Appends the city unless the address already names it. */
export function formatVenueAddress({venueAddress, city}) {
  const hasCity = venueAddress.toLowerCase().includes(city.toLowerCase());
  return hasCity ? venueAddress : `${venueAddress}, ${city}`;
}
