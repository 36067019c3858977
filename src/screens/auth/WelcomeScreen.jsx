import {Formik} from 'formik';
import {StyleSheet} from 'react-native';
import {object, string} from 'yup';
import {AppText, Button, FormField} from '../../components';
import {useRequestSignInCode} from '../../hooks/useSession';
import SignInLayout from './SignInLayout';
import SignInStatus from './SignInStatus';
import WelcomeHero from './WelcomeHero';

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like maya@example.com';

const emailSchema = object({
  email: string()
    .trim()
    .required('Enter your e-mail address')
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
});

function LegalLink({onPress, children}) {
  return (
    <AppText
      role="link"
      variant="caption"
      color="textSecondary"
      onPress={onPress}
      style={styles.link}>
      {children}
    </AppText>
  );
}

export default function WelcomeScreen({navigation}) {
  const codeRequest = useRequestSignInCode();

  async function requestCode(values, {setFieldError}) {
    const email = values.email.trim();
    try {
      await codeRequest.mutateAsync(email);
      navigation.navigate('VerifyCode', {email});
    } catch (error) {
      if (error.fields?.email) {
        codeRequest.reset();
        setFieldError('email', INVALID_EMAIL_MESSAGE);
      }
    }
  }

  function openDocument(documentId) {
    navigation.navigate('Legal', {documentId});
  }

  return (
    <Formik
      initialValues={{email: ''}}
      validationSchema={emailSchema}
      onSubmit={requestCode}>
      {({submitForm, isSubmitting}) => (
        <SignInLayout hero={<WelcomeHero />}>
          <FormField
            name="email"
            label="Your e-mail"
            icon="mail-outline"
            placeholder="you@example.com"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            onSubmitEditing={isSubmitting ? undefined : submitForm}
          />
          <SignInStatus error={codeRequest.error} />
          <Button
            label="Send me a code"
            isLoading={isSubmitting}
            onPress={submitForm}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            No password needed. By continuing you confirm you're 18 or over and
            accept our{' '}
            <LegalLink onPress={() => openDocument('terms')}>Terms</LegalLink>{' '}
            and{' '}
            <LegalLink onPress={() => openDocument('privacy')}>
              Privacy notice
            </LegalLink>
            .
          </AppText>
        </SignInLayout>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
