import moment from 'moment';
import {array, boolean, object, string} from 'yup';
import {getServerTime} from '../../services/serverClock';
import {commonMessages} from '../../utils/errorMessages/commonMessages';
import {countCodePoints} from '../../utils/text';

export const MAX_BIO_LENGTH = 300;
export const MAX_PHOTO_COUNT = 4;
const MAX_CITY_LENGTH = 60;
const MINIMUM_AGE = 18;

/** Yup's own min and max count UTF-16 units, and the server counts code points. */
function createLengthTest(minLength, maxLength) {
  return text => {
    const length = countCodePoints(text ?? '');
    return length === 0 || (length >= minLength && length <= maxLength);
  };
}

function isAdultOrEmpty(birthDate) {
  return (
    !birthDate ||
    moment(getServerTime()).diff(birthDate, 'years') >= MINIMUM_AGE
  );
}

export const profileSchema = object({
  photos: array().min(1, 'Add at least one photo'),
  firstName: string()
    .trim()
    .required('Enter your first name')
    .test(
      'length',
      'Use 2 to 30 characters for your name',
      createLengthTest(2, 30),
    ),
  birthDate: string()
    .required('Choose your date of birth')
    .test('adult', commonMessages.under_18, isAdultOrEmpty),
  gender: string().required('Choose your gender'),
  interestedIn: array().min(1, "Choose who you'd like to meet"),
  city: string()
    .trim()
    .required('Enter your home city')
    .test(
      'length',
      `Keep your city to ${MAX_CITY_LENGTH} characters`,
      createLengthTest(1, MAX_CITY_LENGTH),
    ),
  bio: string()
    .trim()
    .test(
      'length',
      `Keep your bio to ${MAX_BIO_LENGTH} characters`,
      createLengthTest(0, MAX_BIO_LENGTH),
    ),
  hasMatchingConsent: boolean().isTrue(
    'We need your agreement to find your matches',
  ),
});

export function toFormValues(user) {
  return {
    photos: user.photoIds.map((id, index) => ({
      id,
      uri: user.photoUrls[index],
    })),
    firstName: user.firstName ?? '',
    birthDate: user.birthDate,
    gender: user.gender,
    interestedIn: user.interestedIn,
    city: user.city ?? '',
    bio: user.bio ?? '',
    hasMatchingConsent: user.hasMatchingConsent,
  };
}

export function toProfileUpdate(values) {
  const {photos, ...fields} = profileSchema.cast(values);
  return {...fields, photoIds: photos.map(photo => photo.id)};
}
