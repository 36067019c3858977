import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import HelperText from '../HelperText';

/** The label above a control, and its error or hint below. */
export default function FieldFrame({
  label,
  labelNote,
  hint,
  error,
  counter,
  style,
  children,
}) {
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
          {labelNote && (
            <AppText
              variant="label"
              color="textSecondary">{` · ${labelNote}`}</AppText>
          )}
        </AppText>
        {counter}
      </View>
      {children}
      <ErrorText message={error} />
      {hint && !error ? <HelperText type="info">{hint}</HelperText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6},
  labelRow: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  label: {flex: 1},
});
