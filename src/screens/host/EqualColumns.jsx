import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {spacing} from '../../theme';

/** With large text, the columns become rows. */
export default function EqualColumns({children}) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isLargeText && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  stack: {gap: spacing.sm},
  column: {flex: 1},
});
