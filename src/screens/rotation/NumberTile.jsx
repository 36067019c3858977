import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {colors, radii, spacing, tones} from '../../theme';

/** A table or round number under its caption. */
export default function NumberTile({caption, number, tone = 'neutral'}) {
  const {container, content} = tones[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[container]}]}>
      <AppText variant="chip" color={content}>
        {caption}
      </AppText>
      <AppText variant="heading" color={content}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    minHeight: 52,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
});
