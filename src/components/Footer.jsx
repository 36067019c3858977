import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../hooks/useKeyboard';
import {colors, spacing} from '../theme';

export default function Footer({style, children}) {
  const {bottom} = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = isKeyboardVisible
    ? spacing.md
    : Math.max(bottom + spacing.xs, spacing.md);
  return (
    <View style={[styles.footer, {paddingBottom}, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
