import {string} from 'yup';
import {countCodePoints} from './text';

/** Yup's own max counts UTF-16 units, and the server counts code points. */
export function createTextSchema(maxLength) {
  return string()
    .trim()
    .test(
      'maxLength',
      `Use up to ${maxLength} characters`,
      (text = '') => countCodePoints(text) <= maxLength,
    );
}
