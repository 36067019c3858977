import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, spacing} from '../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconDisc from './IconDisc';

export default function EmptyState({
  icon,
  badgeIcon = 'sparkles',
  badgeTone = 'accent',
  title,
  message,
  actionLabel,
  onAction,
  style,
  children,
}) {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.illustration}>
        <View style={styles.tile}>
          <Icon name={icon} size={44} color="text" />
        </View>
        <IconDisc
          icon={badgeIcon}
          tone={badgeTone}
          isSolid
          style={styles.badge}
        />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {actionLabel && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  illustration: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  tile: {
    width: 86,
    height: 86,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    transform: [{rotate: '-8deg'}],
    ...shadows.card,
  },
  badge: {position: 'absolute', right: spacing.xs, bottom: spacing.md},
  action: {minWidth: 150, marginTop: spacing.md, paddingHorizontal: spacing.xl},
});
