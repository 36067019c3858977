import {Formik} from 'formik';
import {useRef, useState} from 'react';
import {
  Button,
  DiscardChangesDialog,
  ErrorText,
  Footer,
  NoticeCard,
  ScrollContent,
} from '../../../components';
import {useIsUploadingPhoto} from '../../../hooks/usePhotoUpload';
import {getServerTime} from '../../../services/serverClock';
import {getErrorMessage, getFieldErrors} from '../../../utils/errorMessages';
import {showSuccessToast} from '../../../utils/toast';
import EqualColumns from '../EqualColumns';
import EventFields from './EventFields';
import {
  FORM_FIELD_NAMES,
  NEW_EVENT_VALUES,
  toFormValues,
} from './eventFormValues';
import {eventSchema} from './eventSchema';
import {useEventSubmission} from './useEventSubmission';

function getFormErrors(error) {
  return Object.fromEntries(
    Object.entries(getFieldErrors(error)).map(([name, message]) => [
      FORM_FIELD_NAMES[name] ?? name,
      message,
    ]),
  );
}

/** The invalid field may be scrolled out of view, so the footer repeats the topmost error. */
function getFooterError({errors, status, submitCount}) {
  const invalidName = Object.keys(NEW_EVENT_VALUES).find(name => errors[name]);
  return submitCount > 0 ? errors[invalidName] ?? status : null;
}

/** Without `event`, the form creates one. */
export default function EventForm({event, onSaved}) {
  const [initialValues] = useState(() =>
    event ? toFormValues(event, getServerTime()) : NEW_EVENT_VALUES,
  );
  const submitEvent = useEventSubmission(event?.id, initialValues);
  const isUploadingPhoto = useIsUploadingPhoto();
  const shouldPublish = useRef(false);
  const lastRefusal = useRef(null);
  const isDraft = !event || event.status === 'draft';

  async function handleSubmit(values, {setErrors, setStatus}) {
    setStatus(null);
    try {
      const eventId = await submitEvent(values, {
        shouldPublish: shouldPublish.current,
      });
      const savedMessage = isDraft ? 'Draft saved' : 'Changes saved';
      showSuccessToast(
        shouldPublish.current ? 'Event published' : savedMessage,
      );
      onSaved(eventId);
    } catch (error) {
      lastRefusal.current = {values, errors: getFormErrors(error)};
      setErrors(lastRefusal.current.errors);
      setStatus(getErrorMessage(error));
    }
  }

  // Formik validates again on every blur, which would otherwise erase the server's errors.
  function getServerErrors(values) {
    return values === lastRefusal.current?.values
      ? lastRefusal.current.errors
      : {};
  }

  function renderSubmitButton(formik, {isPublishing = false, ...buttonProps}) {
    const isLoading =
      formik.isSubmitting && shouldPublish.current === isPublishing;
    return (
      <Button
        isLoading={isLoading}
        isDisabled={isUploadingPhoto || (formik.isSubmitting && !isLoading)}
        onPress={() => {
          shouldPublish.current = isPublishing;
          lastRefusal.current = null;
          return formik.submitForm();
        }}
        {...buttonProps}
      />
    );
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={eventSchema}
      validate={getServerErrors}
      onSubmit={handleSubmit}>
      {formik => (
        <>
          <ScrollContent>
            {event?.soldCount > 0 && (
              <NoticeCard
                icon="megaphone"
                title="Tickets have been sold"
                message="We'll tell your guests if the time or venue changes. A new price only applies to new bookings."
              />
            )}
            <EventFields
              eventId={event?.id}
              isFormatLocked={event?.hasBookings}
            />
          </ScrollContent>
          <Footer>
            <ErrorText message={getFooterError(formik)} />
            {isDraft ? (
              <EqualColumns>
                {renderSubmitButton(formik, {
                  label: 'Save draft',
                  variant: 'secondary',
                })}
                {renderSubmitButton(formik, {
                  label: 'Publish',
                  isPublishing: true,
                })}
              </EqualColumns>
            ) : (
              renderSubmitButton(formik, {label: 'Save changes'})
            )}
          </Footer>
          <DiscardChangesDialog
            hasChanges={formik.dirty && !formik.isSubmitting}
          />
        </>
      )}
    </Formik>
  );
}
