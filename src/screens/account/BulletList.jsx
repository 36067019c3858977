import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {spacing} from '../../theme';

export default function BulletList({items}) {
  return items.map(item => (
    <View key={item} style={styles.item}>
      <AppText aria-hidden color="outlineStrong">
        •
      </AppText>
      <AppText color="textSecondary" selectable style={styles.text}>
        {item}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});
