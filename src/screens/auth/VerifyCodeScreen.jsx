import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  Countdown,
  IconDisc,
  PatternHeader,
} from '../../components';
import {useHasPassed} from '../../hooks/useCountdown';
import {useRequestSignInCode, useSignIn} from '../../hooks/useSession';
import {getServerTime} from '../../services/serverClock';
import {sizes, spacing} from '../../theme';
import {formatTimer, SECOND_MS} from '../../utils/duration';
import {showSuccessToast} from '../../utils/toast';
import CodeInput, {CODE_LENGTH} from './CodeInput';
import SignInLayout from './SignInLayout';
import SignInStatus from './SignInStatus';

const RESEND_DELAY_MS = 30 * SECOND_MS;

function getNextResendTime() {
  return getServerTime() + RESEND_DELAY_MS;
}

function CodeHero({email}) {
  return (
    <View style={styles.hero}>
      <IconDisc
        icon="mail-unread"
        tone="accent"
        isSolid
        size={72}
        style={styles.icon}
      />
      <AppText
        role="heading"
        variant="display"
        color="onPrimary"
        align="center">
        Check your inbox
      </AppText>
      <AppText color="onPrimaryMuted" align="center">
        We've sent a six-digit code to{'\n'}
        <AppText variant="bodyStrong" color="onPrimary">
          {email}
        </AppText>
      </AppText>
    </View>
  );
}

export default function VerifyCodeScreen({route}) {
  const {email} = route.params;
  const [code, setCode] = useState('');
  const [resendTime, setResendTime] = useState(getNextResendTime);
  const signIn = useSignIn();
  const codeRequest = useRequestSignInCode();
  const canResend = useHasPassed(resendTime);

  function changeCode(newCode) {
    if (signIn.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    signIn.reset();
    if (newCode.length === CODE_LENGTH) {
      signIn.mutate({email, code: newCode});
    }
  }

  function resendCode() {
    signIn.reset();
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        setResendTime(getNextResendTime());
        showSuccessToast('A new code is on its way');
      },
    });
  }

  return (
    <SignInLayout
      header={<PatternHeader title="Sign in" isTransparent />}
      hero={<CodeHero email={email} />}>
      <CodeInput
        value={code}
        onChange={changeCode}
        hasError={signIn.error?.code === 'invalid_code'}
      />
      <SignInStatus error={signIn.error ?? codeRequest.error}>
        <AppText variant="caption" color="textSecondary" align="center">
          Your code works for 10 minutes.
        </AppText>
      </SignInStatus>
      <Button
        label="Sign in"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate({email, code})}
      />
      <View style={styles.resend}>
        {canResend ? (
          <Button
            label="Resend code"
            variant="text"
            size="small"
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        ) : (
          <Countdown
            until={resendTime}
            format={remainingMs => `Resend code in ${formatTimer(remainingMs)}`}
            color="textSecondary"
            align="center"
          />
        )}
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  hero: {alignSelf: 'stretch', gap: spacing.md},
  icon: {alignSelf: 'center'},
  resend: {justifyContent: 'center', minHeight: sizes.touchTarget},
});
