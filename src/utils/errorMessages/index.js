import {accountMessages} from './accountMessages';
import {bookingMessages} from './bookingMessages';
import {checkInMessages} from './checkInMessages';
import {commonMessages} from './commonMessages';
import {hostMessages} from './hostMessages';
import {matchingMessages} from './matchingMessages';
import {rotationMessages} from './rotationMessages';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

/** Maps an error code or a field code to a message, or to a function of the error. */
const MESSAGES = {
  ...accountMessages,
  ...bookingMessages,
  ...checkInMessages,
  ...hostMessages,
  ...matchingMessages,
  ...rotationMessages,
  ...commonMessages,
};

function findMessage(code, error) {
  const message = MESSAGES[code];
  return typeof message === 'function' ? message(error) : message;
}

/** Return the text to show for `error`. The server's technical message is never shown. */
export function getErrorMessage(error) {
  return findMessage(error?.code, error) ?? FALLBACK_MESSAGE;
}

/** Return the text to show for each field that `error` names. */
export function getFieldErrors(error) {
  return Object.fromEntries(
    Object.entries(error.fields ?? {}).map(([fieldName, code]) => [
      fieldName,
      findMessage(code, error) ?? commonMessages.invalid,
    ]),
  );
}

/** Show a failed submission in Formik: field codes as its errors, the summary as its status. */
export function showSubmitError(error, {setErrors, setStatus}) {
  setErrors(getFieldErrors(error));
  setStatus(getErrorMessage(error));
}
