import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

export default function ChipRow({children}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
