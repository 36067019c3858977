import {StyleSheet, View} from 'react-native';
import {useIsCompactScreen} from '../hooks/useIsCompactScreen';
import {colors, radii, shadows, spacing} from '../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconDisc from './IconDisc';

function Illustration({icon, badgeIcon, badgeTone}) {
  const size = useIsCompactScreen() ? 96 : 148;
  const tileSize = size * 0.58;
  return (
    <View
      style={[
        styles.illustration,
        {width: size, height: size, marginBottom: size * 0.1},
      ]}>
      <View
        style={[
          styles.tile,
          {width: tileSize, height: tileSize, borderRadius: tileSize / 4},
        ]}>
        <Icon name={icon} size={size * 0.3} color="text" />
      </View>
      <IconDisc
        icon={badgeIcon}
        tone={badgeTone}
        isSolid
        size={size * 0.3}
        style={styles.badge}
      />
    </View>
  );
}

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
      <Illustration icon={icon} badgeIcon={badgeIcon} badgeTone={badgeTone} />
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
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    transform: [{rotate: '-8deg'}],
    ...shadows.card,
  },
  badge: {position: 'absolute', right: '3%', bottom: '8%'},
  action: {minWidth: 150, marginTop: spacing.md, paddingHorizontal: spacing.xl},
});
