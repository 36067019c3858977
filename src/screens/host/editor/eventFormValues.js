import moment from 'moment';
import {toInstant, toWallClock} from '../../../utils/dateTime';
import {formatPriceInput, parsePrice} from '../../../utils/priceInput';

export const EMPTY_SEAT_QUOTAS = {woman: '', man: '', non_binary: ''};

/** Dates and times are wall-clock strings in `timeZone`, and numbers are the typed text. */
export const NEW_EVENT_VALUES = {
  cover: null,
  title: '',
  type: 'speed_dating',
  startDate: '',
  startTime: '19:30',
  endTime: '22:00',
  // Null unless the event runs for more than a day.
  endDate: null,
  ageMin: '25',
  ageMax: '35',
  capacity: '',
  price: '',
  venueName: '',
  venueAddress: '',
  city: '',
  timeZone: 'Europe/London',
  description: '',
  rules: '',
  pairingFormat: null,
  seatQuotas: null,
  saleMode: 'immediate',
  earlyAccessFrom: '',
  publicSaleFrom: '',
};

/** The form field that shows the error of each API field with a different name. */
export const FORM_FIELD_NAMES = {
  coverPhotoId: 'cover',
  startsAt: 'startDate',
  endsAt: 'endTime',
  pricePence: 'price',
};

/** An end time that is not after the start time falls on the next day. */
export function inferEndDate({startDate, startTime, endTime}) {
  const dayCount = endTime > startTime ? 0 : 1;
  return moment.utc(startDate).add(dayCount, 'days').format('YYYY-MM-DD');
}

export function getStartWallClock(values) {
  return values.startDate && `${values.startDate}T${values.startTime}`;
}

export function getEndWallClock(values) {
  return (
    values.startDate &&
    `${values.endDate || inferEndDate(values)}T${values.endTime}`
  );
}

function getSaleMode({earlyAccessFrom, publicSaleFrom}, now) {
  if (Date.parse(earlyAccessFrom) < Date.parse(publicSaleFrom)) {
    return 'early_access';
  }
  return Date.parse(publicSaleFrom) > now ? 'scheduled' : 'immediate';
}

function getSaleInstants(values, now) {
  const publicSaleFrom =
    values.saleMode === 'immediate'
      ? moment(now).startOf('minute').toISOString()
      : toInstant(values.publicSaleFrom, values.timeZone);
  const earlyAccessFrom =
    values.saleMode === 'early_access'
      ? toInstant(values.earlyAccessFrom, values.timeZone)
      : publicSaleFrom;
  return {earlyAccessFrom, publicSaleFrom};
}

function formatSeatQuotas(seatQuotas) {
  const entries = Object.entries(seatQuotas).map(([gender, quota]) => [
    gender,
    String(quota),
  ]);
  return entries.length > 0
    ? {...EMPTY_SEAT_QUOTAS, ...Object.fromEntries(entries)}
    : null;
}

function parseSeatQuotas(seatQuotas) {
  return Object.fromEntries(
    Object.entries(seatQuotas ?? {})
      .filter(([, text]) => text.trim() !== '')
      .map(([gender, text]) => [gender, Number(text)]),
  );
}

export function toFormValues(event, now) {
  const {timeZone} = event;
  const [startDate, startTime] = toWallClock(event.startsAt, timeZone).split(
    'T',
  );
  const [endDate, endTime] = toWallClock(event.endsAt, timeZone).split('T');
  const isEndDateInferred =
    endDate === inferEndDate({startDate, startTime, endTime});
  return {
    cover: event.coverPhotoId && {id: event.coverPhotoId, uri: event.coverUrl},
    title: event.title,
    type: event.type,
    startDate,
    startTime,
    endTime,
    endDate: isEndDateInferred ? null : endDate,
    ageMin: String(event.ageMin),
    ageMax: String(event.ageMax),
    capacity: String(event.capacity),
    price: formatPriceInput(event.pricePence),
    venueName: event.venueName,
    venueAddress: event.venueAddress,
    city: event.city,
    timeZone,
    description: event.description,
    rules: event.rules,
    pairingFormat: event.pairingFormat,
    seatQuotas: formatSeatQuotas(event.seatQuotas),
    saleMode: getSaleMode(event, now),
    earlyAccessFrom: toWallClock(event.earlyAccessFrom, timeZone),
    publicSaleFrom: toWallClock(event.publicSaleFrom, timeZone),
  };
}

/** `values` must have passed `eventSchema`. */
export function toEventInput(values, now) {
  return {
    coverPhotoId: values.cover?.id ?? null,
    title: values.title.trim(),
    type: values.type,
    startsAt: toInstant(getStartWallClock(values), values.timeZone),
    endsAt: toInstant(getEndWallClock(values), values.timeZone),
    ageMin: Number(values.ageMin),
    ageMax: Number(values.ageMax),
    capacity: Number(values.capacity),
    pricePence: parsePrice(values.price).pence,
    venueName: values.venueName.trim(),
    venueAddress: values.venueAddress.trim(),
    city: values.city.trim(),
    timeZone: values.timeZone,
    description: values.description.trim(),
    rules: values.rules.trim(),
    pairingFormat: values.type === 'speed_dating' ? values.pairingFormat : null,
    seatQuotas: parseSeatQuotas(values.seatQuotas),
    ...getSaleInstants(values, now),
  };
}

/** Returns only the edited fields, so that a colleague's edits to the others are kept. */
export function toEventChanges(values, savedValues, now) {
  const savedInput = toEventInput(savedValues, now);
  return Object.fromEntries(
    Object.entries(toEventInput(values, now)).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(savedInput[name]),
    ),
  );
}
