import {mixed, object} from 'yup';
import {toInstant, toWallClock} from '../../../utils/dateTime';
import {hostMessages} from '../../../utils/errorMessages/hostMessages';
import {formatAmount} from '../../../utils/price';
import {parsePrice} from '../../../utils/priceInput';
import {countCodePoints, formatNumber} from '../../../utils/text';
import {getEndWallClock, getStartWallClock} from './eventFormValues';

export const MAX_PARAGRAPH_LENGTH = 2000;
const MAX_CAPACITY = 5000;
const MIN_PRICE_PENCE = 30;
const MAX_PRICE_PENCE = 100_000;

/** `findError(value, formValues)` returns a message, or nothing for a valid value. */
function createRule(findError) {
  return mixed()
    .nullable()
    .test((value, {parent, createError}) => {
      // Formik validates an empty string as undefined.
      const message = findError(value === undefined ? '' : value, parent);
      return message ? createError({message}) : true;
    });
}

function isIntegerInRange(text, min, max) {
  return (
    /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max
  );
}

function createTextRule(maxLength, requiredMessage) {
  return createRule(text => {
    const length = countCodePoints(text.trim());
    if (length > maxLength) {
      return `Use up to ${maxLength} characters`;
    }
    return length === 0 && requiredMessage;
  });
}

function createIntegerRule(min, max, message) {
  return createRule(text => !isIntegerInRange(text, min, max) && message);
}

function findSkippedTimeError(wallClock, {timeZone}) {
  const isSkipped =
    wallClock &&
    toWallClock(toInstant(wallClock, timeZone), timeZone) !== wallClock;
  return isSkipped && 'The clocks go forward that night and skip this time';
}

function findPriceError(text) {
  const {pence, error} = parsePrice(text);
  if (pence > MAX_PRICE_PENCE) {
    return `A ticket can cost up to ${formatAmount(MAX_PRICE_PENCE)}`;
  }
  if (pence > 0 && pence < MIN_PRICE_PENCE) {
    return hostMessages.below_minimum_charge;
  }
  return error;
}

function findSeatQuotasError(seatQuotas) {
  if (!seatQuotas) {
    return null;
  }
  const quotas = Object.values(seatQuotas).filter(text => text?.trim());
  if (quotas.length === 0) {
    return 'Enter at least one cap, or turn balancing off';
  }
  return (
    quotas.some(text => !isIntegerInRange(text, 0, MAX_CAPACITY)) &&
    'Enter each cap as a number of seats'
  );
}

function createSaleTimeRule(saleModes, requiredMessage) {
  return createRule((wallClock, values) => {
    if (!saleModes.includes(values.saleMode)) {
      return null;
    }
    return wallClock
      ? findSkippedTimeError(wallClock, values)
      : requiredMessage;
  });
}

/** Checks each field by itself. The server checks the fields against each other. */
export const eventSchema = object({
  title: createTextRule(80, 'Give your event a title'),
  startDate: createRule(date => !date && 'Choose a date'),
  startTime: createRule((_, values) =>
    findSkippedTimeError(getStartWallClock(values), values),
  ),
  endTime: createRule((_, values) =>
    findSkippedTimeError(getEndWallClock(values), values),
  ),
  endDate: createRule(date => date === '' && 'Choose the last day'),
  ageMin: createIntegerRule(18, 99, 'Enter a min age from 18 to 99'),
  ageMax: createIntegerRule(18, 99, 'Enter a max age from 18 to 99'),
  capacity: createIntegerRule(
    1,
    MAX_CAPACITY,
    `Enter 1 to ${formatNumber(MAX_CAPACITY)} seats`,
  ),
  price: createRule(findPriceError),
  venueName: createTextRule(80, "Enter the venue's name"),
  venueAddress: createTextRule(200, "Enter the venue's address"),
  city: createTextRule(60, 'Enter the town or city'),
  description: createTextRule(MAX_PARAGRAPH_LENGTH),
  rules: createTextRule(MAX_PARAGRAPH_LENGTH),
  seatQuotas: createRule(findSeatQuotasError),
  earlyAccessFrom: createSaleTimeRule(
    ['early_access'],
    'Choose when early access opens',
  ),
  publicSaleFrom: createSaleTimeRule(
    ['early_access', 'scheduled'],
    'Choose when the sale opens to all',
  ),
});
