import {Formik} from 'formik';
import {StyleSheet, View} from 'react-native';
import {number, object} from 'yup';
import {
  AppText,
  Button,
  Card,
  DiscardChangesDialog,
  ErrorText,
  EventCover,
  Footer,
  FormField,
  ScrollContent,
} from '../../components';
import {useSaveFeedback} from '../../hooks/useFeedback';
import {spacing} from '../../theme';
import {formatDate} from '../../utils/dateTime';
import {showSubmitError} from '../../utils/errorMessages';
import {isEveningEvent} from '../../utils/eventDates';
import {createTextSchema} from '../../utils/validation';
import RatingField from './RatingField';

const MAX_COMMENT_LENGTH = 1000;

const feedbackSchema = object({
  rating: number().required('Choose a rating'),
  comment: createTextSchema(MAX_COMMENT_LENGTH),
});

export default function FeedbackForm({feedback, onSaved}) {
  const {event, rating, comment} = feedback;
  const saveFeedback = useSaveFeedback(event.id);

  async function submitFeedback(values, formikHelpers) {
    formikHelpers.setStatus(null);
    try {
      await saveFeedback.mutateAsync(feedbackSchema.cast(values));
      onSaved();
    } catch (error) {
      showSubmitError(error, formikHelpers);
    }
  }

  return (
    <Formik
      initialValues={{rating, comment: comment ?? ''}}
      validationSchema={feedbackSchema}
      onSubmit={submitFeedback}>
      {formik => (
        <>
          <ScrollContent>
            <Card isPadded={false}>
              <EventCover event={event} style={styles.cover} />
              <View style={styles.question}>
                <AppText role="heading" variant="title" align="center">
                  {isEveningEvent(event)
                    ? 'How was your night?'
                    : 'How was it?'}
                </AppText>
                <AppText color="textSecondary" align="center">
                  {`${event.title} · ${formatDate(
                    event.startsAt,
                    event.timeZone,
                  )}`}
                </AppText>
                <FormField name="rating" component={RatingField} />
              </View>
            </Card>
            <FormField
              name="comment"
              label="Anything to add?"
              labelNote="optional"
              hint="Only the organisers see this, without your name."
              maxCount={MAX_COMMENT_LENGTH}
              multiline
            />
          </ScrollContent>
          <Footer>
            <ErrorText message={formik.status} />
            <Button
              label={
                formik.initialValues.rating
                  ? 'Update feedback'
                  : 'Send feedback'
              }
              isLoading={formik.isSubmitting}
              onPress={formik.submitForm}
            />
          </Footer>
          <DiscardChangesDialog
            hasChanges={formik.dirty && !formik.isSubmitting}
          />
        </>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  cover: {aspectRatio: 9 / 4},
  question: {gap: spacing.xs, padding: spacing.lg, paddingVertical: 20},
});
