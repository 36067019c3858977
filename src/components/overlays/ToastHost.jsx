import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors, radii, shadows, spacing} from '../../theme';
import AppText from '../AppText';
import IconDisc from '../IconDisc';
import PressableScale from '../PressableScale';

/** A toast covers the header's buttons, so a press hides it. */
function ToastCard({icon, tone, text1: message, isVisible}) {
  if (!message) {
    return null;
  }
  return (
    <PressableScale
      aria-hidden={!isVisible}
      label="Dismiss"
      accessibilityHint={message}
      onPress={() => Toast.hide()}
      style={styles.card}>
      <IconDisc icon={icon} tone={tone} isSolid size={32} />
      <AppText variant="pill" style={styles.message}>
        {message}
      </AppText>
    </PressableScale>
  );
}

const TOAST_CONFIG = {
  success: toast => <ToastCard icon="checkmark" tone="success" {...toast} />,
  error: toast => <ToastCard icon="alert" tone="error" {...toast} />,
  info: toast => <ToastCard icon="information" tone="neutral" {...toast} />,
};

/** Render it after PaperProvider, so that toasts appear above sheets and dialogs. */
export default function ToastHost() {
  const {top} = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + spacing.sm} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  message: {flex: 1},
});
