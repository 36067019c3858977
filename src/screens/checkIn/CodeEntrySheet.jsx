import {Formik} from 'formik';
import {StyleSheet} from 'react-native';
import {object, string} from 'yup';
import {BottomSheet, Button, FormField} from '../../components';
import {fonts} from '../../theme';
import {BOOKING_CODE_LENGTH, normalizeBookingCode} from '../../utils/roster';

const codeSchema = object({
  code: string()
    .transform(normalizeBookingCode)
    .required('Enter the code on their ticket')
    .length(
      BOOKING_CODE_LENGTH,
      `A ticket code has ${BOOKING_CODE_LENGTH} letters and numbers`,
    ),
});

export default function CodeEntrySheet({
  isVisible,
  initialCode,
  onSubmit,
  onClose,
}) {
  return (
    <BottomSheet isVisible={isVisible} title="Enter code" onClose={onClose}>
      <Formik
        initialValues={{code: initialCode}}
        validationSchema={codeSchema}
        validateOnBlur={false}
        onSubmit={({code}) => onSubmit(normalizeBookingCode(code))}>
        {({isSubmitting, submitForm}) => (
          <>
            <FormField
              name="code"
              label="Ticket code"
              hint="It's under the QR code on their ticket."
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              autoFocus
              returnKeyType="go"
              onSubmitEditing={submitForm}
              inputStyle={styles.input}
            />
            <Button
              label="Check in"
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        )}
      </Formik>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: {fontFamily: fonts.bold, fontSize: 20, letterSpacing: 2},
});
