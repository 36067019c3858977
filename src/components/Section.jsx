import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import AppText from './AppText';

export default function Section({title, action, style, children}) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm, marginTop: spacing.xs},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
