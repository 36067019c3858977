import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors, radii, shadows, spacing} from '../../theme';
import AppText from '../AppText';
import IconDisc from '../IconDisc';

function ToastCard({icon, tone, message}) {
  if (!message) {
    return null;
  }
  return (
    <View style={styles.card}>
      <IconDisc icon={icon} tone={tone} isSolid size={32} />
      <AppText variant="pill" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({text1}) => (
    <ToastCard icon="checkmark" tone="success" message={text1} />
  ),
  error: ({text1}) => <ToastCard icon="alert" tone="error" message={text1} />,
  info: ({text1}) => (
    <ToastCard icon="information" tone="neutral" message={text1} />
  ),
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
