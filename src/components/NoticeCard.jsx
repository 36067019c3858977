import {StyleSheet, View} from 'react-native';
import {spacing, tones} from '../theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import IconDisc from './IconDisc';

export default function NoticeCard({
  icon,
  tone = 'accent',
  title,
  message,
  style,
  children,
  ...cardProps
}) {
  return (
    <Card tone={tone} style={[styles.card, style]} {...cardProps}>
      <View style={styles.row}>
        <IconDisc icon={icon} tone={tone} isSolid />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message ? (
            <AppText variant="caption" color={tones[tone].content}>
              {message}
            </AppText>
          ) : null}
        </View>
        {cardProps.onPress && (
          <Icon name="chevron-forward" size={18} color={tones[tone].content} />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
