import moment from 'moment';
import {array, boolean, object, string} from 'yup';
import {getServerTime} from '../../services/serverClock';
import {commonMessages} from '../../utils/errorMessages/commonMessages';
import {countCodePoints} from '../../utils/text';
import {createTextSchema} from '../../utils/validation';

export const MAX_BIO_LENGTH = 300;
export const MAX_PHOTO_COUNT = 4;
const MAX_CITY_LENGTH = 60;
const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 30;
const MINIMUM_AGE = 18;
const NAME_LENGTH_MESSAGE = `Use ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters for your name`;

function isLongEnoughOrEmpty(firstName) {
  return !firstName || countCodePoints(firstName) >= MIN_NAME_LENGTH;
}

function isAdultOrEmpty(birthDate) {
  return (
    !birthDate ||
    moment(getServerTime()).diff(birthDate, 'years') >= MINIMUM_AGE
  );
}

export const profileSchema = object({
  photos: array().min(1, 'Add at least one photo'),
  firstName: createTextSchema(MAX_NAME_LENGTH, NAME_LENGTH_MESSAGE)
    .required('Enter your first name')
    .test('minLength', NAME_LENGTH_MESSAGE, isLongEnoughOrEmpty),
  birthDate: string()
    .required('Choose your date of birth')
    .test('adult', commonMessages.under_18, isAdultOrEmpty),
  gender: string().required('Choose your gender'),
  interestedIn: array().min(1, "Choose who you'd like to meet"),
  city: createTextSchema(
    MAX_CITY_LENGTH,
    `Keep your city to ${MAX_CITY_LENGTH} characters`,
  ).required('Enter your home city'),
  bio: createTextSchema(
    MAX_BIO_LENGTH,
    `Keep your bio to ${MAX_BIO_LENGTH} characters`,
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
