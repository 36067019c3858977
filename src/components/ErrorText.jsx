import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {spacing} from '../theme';
import HelperText from './HelperText';
import Icon from './Icon';

export default function ErrorText({message, style}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.row, style]}>
      <Icon name="alert-circle" size={16} color="error" style={styles.icon} />
      <HelperText role="alert" type="error">
        {message}
      </HelperText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  icon: {marginTop: 1},
});
