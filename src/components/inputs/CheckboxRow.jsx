import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import Icon from '../Icon';
import PressableScale from '../PressableScale';

export default function CheckboxRow({label, value, onChange, error, style}) {
  return (
    <View style={[styles.container, style]}>
      <PressableScale
        role="checkbox"
        label={label}
        aria-checked={value}
        pressedScale={0.99}
        onPress={() => onChange(!value)}
        style={styles.row}>
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={28}
          color={error ? 'error' : 'primary'}
        />
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
      </PressableScale>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: {flex: 1},
});
