import {Formik} from 'formik';
import moment from 'moment';
import {
  Button,
  CheckboxRow,
  DateField,
  DiscardChangesDialog,
  ErrorText,
  FormField,
  FormScreen,
  PillField,
  SelectField,
} from '../../components';
import {useCurrentUser, useSaveProfile} from '../../hooks/useCurrentUser';
import {useIsUploadingPhoto} from '../../hooks/usePhotoUpload';
import {showSubmitError} from '../../utils/errorMessages';
import {
  GENDER_LABELS,
  GENDER_PLURAL_LABELS,
  toOptions,
} from '../../utils/labels';
import PhotosField from './PhotosField';
import {
  MAX_BIO_LENGTH,
  profileSchema,
  toFormValues,
  toProfileUpdate,
} from './profileSchema';

const DATE_FORMAT = 'YYYY-MM-DD';
const TYPICAL_AGE = 30;

function ProfileFields({isConsentNeeded}) {
  return (
    <>
      <FormField name="photos" component={PhotosField} />
      <FormField
        name="firstName"
        label="First name"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormField
        name="birthDate"
        component={DateField}
        label="Date of birth"
        placeholder="Choose a date"
        initialValue={moment()
          .subtract(TYPICAL_AGE, 'years')
          .format(DATE_FORMAT)}
        maximumDate={moment().format(DATE_FORMAT)}
      />
      <FormField
        name="gender"
        component={SelectField}
        label="Gender"
        placeholder="Choose one"
        options={toOptions(GENDER_LABELS)}
      />
      <FormField
        name="interestedIn"
        component={PillField}
        label="Interested in"
        options={toOptions(GENDER_PLURAL_LABELS)}
        isMultiple
      />
      <FormField
        name="city"
        label="Home city"
        autoCapitalize="words"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        enterKeyHint="done"
      />
      <FormField
        name="bio"
        label="About you"
        labelNote="optional"
        hint="Only your matches see this."
        maxCount={MAX_BIO_LENGTH}
        multiline
      />
      {isConsentNeeded && (
        <FormField
          name="hasMatchingConsent"
          component={CheckboxRow}
          label="Wellmet may use my gender and who I'm interested in to find my matches. They never appear on my profile."
        />
      )}
    </>
  );
}

/** The invalid field may be scrolled out of view, so the footer repeats the first error. */
function getSummaryMessage({errors, status, submitCount}) {
  const [firstError] = Object.keys(profileSchema.fields)
    .map(name => errors[name])
    .filter(Boolean);
  return submitCount > 0 ? firstError ?? status : null;
}

/** The form of both Profile setup and Edit profile. */
export default function ProfileForm({
  header,
  submitLabel,
  secondaryAction,
  onSaved,
}) {
  const user = useCurrentUser();
  const saveProfile = useSaveProfile();
  const isUploadingPhoto = useIsUploadingPhoto();

  async function submitProfile(values, formikHelpers) {
    formikHelpers.setStatus(null);
    try {
      await saveProfile.mutateAsync(toProfileUpdate(values));
      onSaved?.();
    } catch (error) {
      showSubmitError(error, formikHelpers);
      if (error.fields?.photoIds) {
        formikHelpers.setFieldError(
          'photos',
          'One of these photos has gone. Remove it and add it again.',
        );
      }
    }
  }

  return (
    <Formik
      initialValues={toFormValues(user)}
      validationSchema={profileSchema}
      onSubmit={submitProfile}>
      {formik => (
        <FormScreen
          header={header}
          footer={
            <>
              <ErrorText message={getSummaryMessage(formik)} />
              <Button
                label={submitLabel}
                isDisabled={isUploadingPhoto}
                isLoading={formik.isSubmitting}
                onPress={formik.handleSubmit}
              />
              {secondaryAction}
            </>
          }>
          <ProfileFields isConsentNeeded={!user.hasMatchingConsent} />
          <DiscardChangesDialog
            hasChanges={formik.dirty && !formik.isSubmitting}
          />
        </FormScreen>
      )}
    </Formik>
  );
}
