import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import AppText from './AppText';
import Icon from './Icon';

export default function ErrorText({message, style}) {
  if (!message) {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.row, style]}>
      <Icon name="alert-circle" size={16} color="error" style={styles.icon} />
      <AppText
        role="alert"
        variant="caption"
        color="error"
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  icon: {marginTop: 1},
  message: {flexShrink: 1},
});
