import {StyleSheet} from 'react-native';
import {Chip, PressableScale} from '../../components';
import {shadows, sizes} from '../../theme';

/** A white chip inside a full-height touch target. */
export default function ChipButton({label, icon, ...pressableProps}) {
  return (
    <PressableScale label={label} style={styles.target} {...pressableProps}>
      <Chip label={label} icon={icon} tone="surface" style={styles.chip} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {minHeight: 32, borderRadius: 16, ...shadows.card},
});
