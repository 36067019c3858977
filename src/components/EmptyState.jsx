import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, spacing} from '../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconDisc from './IconDisc';
import IllustrationFrame from './IllustrationFrame';

function IconIllustration({icon, badgeIcon, badgeTone}) {
  return (
    <View>
      <View style={styles.tile}>
        <Icon name={icon} size={46} color="text" />
      </View>
      <IconDisc
        icon={badgeIcon}
        tone={badgeTone}
        isSolid
        style={styles.badge}
      />
    </View>
  );
}

/** `illustration` replaces the tile that `icon` and `badgeIcon` describe. */
export default function EmptyState({
  icon,
  badgeIcon = 'sparkles',
  badgeTone = 'accent',
  illustration,
  title,
  message,
  actionLabel,
  onAction,
  style,
  children,
}) {
  return (
    <View style={[styles.container, style]}>
      <IllustrationFrame>
        {illustration ?? (
          <IconIllustration
            icon={icon}
            badgeIcon={badgeIcon}
            badgeTone={badgeTone}
          />
        )}
      </IllustrationFrame>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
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
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    transform: [{rotate: '-8deg'}],
    ...shadows.card,
  },
  badge: {position: 'absolute', right: -26, bottom: -20},
  message: {maxWidth: 330},
  action: {minWidth: 150, marginTop: spacing.md, paddingHorizontal: spacing.xl},
});
