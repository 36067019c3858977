import moment from 'moment';
import {View} from 'react-native';
import {
  CheckboxRow,
  DateField,
  FormField,
  PillField,
  SelectField,
} from '../../components';
import {useScrollToFirstError} from '../../hooks/useScrollToFirstError';
import {
  GENDER_LABELS,
  GENDER_PLURAL_LABELS,
  toOptions,
} from '../../utils/labels';
import PhotosField from './PhotosField';
import {MAX_BIO_LENGTH} from './profileSchema';

const DATE_FORMAT = 'YYYY-MM-DD';
const TYPICAL_AGE = 30;

const PROFILE_FIELDS = [
  {name: 'photos', component: PhotosField},
  {
    name: 'firstName',
    label: 'First name',
    autoCapitalize: 'words',
    autoComplete: 'given-name',
    autoCorrect: false,
  },
  {
    name: 'birthDate',
    component: DateField,
    label: 'Date of birth',
    initialValue: moment().subtract(TYPICAL_AGE, 'years').format(DATE_FORMAT),
    maximumDate: moment().format(DATE_FORMAT),
  },
  {
    name: 'gender',
    component: SelectField,
    label: 'Gender',
    placeholder: 'Choose one',
    options: toOptions(GENDER_LABELS),
  },
  {
    name: 'interestedIn',
    component: PillField,
    label: 'Interested in',
    options: toOptions(GENDER_PLURAL_LABELS),
    isMultiple: true,
  },
  {
    name: 'city',
    label: 'Home city',
    autoCapitalize: 'words',
    autoComplete: 'postal-address-locality',
    textContentType: 'addressCity',
  },
  {
    name: 'bio',
    label: 'About you',
    labelNote: 'optional',
    placeholder: 'What would you talk about all night?',
    hint: 'Other guests see this only once you match.',
    maxCount: MAX_BIO_LENGTH,
    multiline: true,
  },
];

const CONSENT_FIELD = {
  name: 'hasMatchingConsent',
  component: CheckboxRow,
  label:
    "Wellmet may use my gender and who I'm interested in to find my matches. They never appear on my profile.",
};

export default function ProfileFields({isConsentNeeded, scrollViewRef}) {
  const createFieldRef = useScrollToFirstError(scrollViewRef);
  const fields = isConsentNeeded
    ? [...PROFILE_FIELDS, CONSENT_FIELD]
    : PROFILE_FIELDS;

  return fields.map(field => (
    <View key={field.name} ref={createFieldRef(field.name)}>
      <FormField {...field} />
    </View>
  ));
}
