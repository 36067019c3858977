import {StyleSheet} from 'react-native';
import {Surface} from 'react-native-paper';
import {colors, radii, shadows, spacing, tones} from '../theme';
import PressableScale from './PressableScale';

export default function Card({
  isPadded = true,
  tone = 'surface',
  onPress,
  label,
  style,
  ...viewProps
}) {
  const cardStyle = [
    styles.card,
    {backgroundColor: colors[tones[tone].container]},
    tone === 'surface' && shadows.card,
    isPadded && styles.padded,
    style,
  ];
  if (onPress) {
    return (
      <PressableScale
        label={label}
        onPress={onPress}
        pressedScale={0.985}
        style={cardStyle}
        {...viewProps}
      />
    );
  }
  return <Surface mode="flat" elevation={0} style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, overflow: 'hidden'},
  padded: {padding: spacing.lg},
});
