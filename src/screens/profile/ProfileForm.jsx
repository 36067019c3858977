import {Formik} from 'formik';
import {useRef} from 'react';
import {
  Button,
  DiscardChangesDialog,
  ErrorText,
  FormScreen,
} from '../../components';
import {useCurrentUser, useSaveProfile} from '../../hooks/useCurrentUser';
import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';
import {useIsUploadingPhoto} from '../../hooks/usePhotoUpload';
import {getFieldErrors} from '../../utils/errorMessages';
import ProfileFields from './ProfileFields';
import {profileSchema, toFormValues, toProfileUpdate} from './profileSchema';

const MISSING_PHOTO_MESSAGE =
  'One of these photos has gone. Remove it and add it again.';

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
  const errorMessage = useMutationErrorMessage(saveProfile.error);
  const scrollViewRef = useRef(null);

  async function submitProfile(values, {setErrors}) {
    try {
      await saveProfile.mutateAsync(toProfileUpdate(values));
      onSaved?.();
    } catch (error) {
      const {photoIds, ...fieldErrors} = getFieldErrors(error);
      setErrors({...fieldErrors, photos: photoIds && MISSING_PHOTO_MESSAGE});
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
          scrollViewRef={scrollViewRef}
          footer={
            <>
              <ErrorText message={errorMessage} />
              <Button
                label={submitLabel}
                isDisabled={isUploadingPhoto}
                isLoading={formik.isSubmitting}
                onPress={formik.handleSubmit}
              />
              {secondaryAction}
            </>
          }>
          <ProfileFields
            scrollViewRef={scrollViewRef}
            isConsentNeeded={!user.hasMatchingConsent}
          />
          <DiscardChangesDialog
            hasChanges={formik.dirty && !formik.isSubmitting}
          />
        </FormScreen>
      )}
    </Formik>
  );
}
