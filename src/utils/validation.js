import {string} from 'yup';
import {countCodePoints} from './text';

/** Yup's own max counts UTF-16 units, and the server counts code points. */
export function createTextSchema(
  maxLength,
  message = `Use up to ${maxLength} characters`,
) {
  return string()
    .trim()
    .test(
      'maxLength',
      message,
      (text = '') => countCodePoints(text) <= maxLength,
    );
}
