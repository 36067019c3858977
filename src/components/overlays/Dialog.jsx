import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {interpolateProgress} from '../../hooks/useTransitionValue';
import {colors, radii, shadows, spacing} from '../../theme';
import AppText from '../AppText';
import IconDisc from '../IconDisc';
import ScrollContent from '../ScrollContent';
import Overlay from './Overlay';

export default function Dialog({
  isVisible,
  onClose,
  icon,
  tone,
  title,
  message,
  actions,
  children,
}) {
  const {top} = useSafeAreaInsets();
  return (
    <Overlay isVisible={isVisible} onClose={onClose} style={styles.overlay}>
      {progress => (
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.dialog,
            {
              marginVertical: top + spacing.sm,
              opacity: progress,
              transform: [{scale: interpolateProgress(progress, 0.92, 1)}],
            },
          ]}>
          <ScrollContent
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentStyle={styles.content}>
            <IconDisc icon={icon} tone={tone} size={68} style={styles.icon} />
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary" align="center">
                {message}
              </AppText>
            ) : null}
            {children}
          </ScrollContent>
          <View style={styles.actions}>{actions}</View>
        </Animated.View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {alignItems: 'center', justifyContent: 'center'},
  dialog: {
    width: '88%',
    maxWidth: 360,
    flexShrink: 1,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  scrollView: {flexGrow: 0},
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: 0,
    paddingBottom: 0,
  },
  icon: {alignSelf: 'center', marginBottom: spacing.xs},
  actions: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
});
