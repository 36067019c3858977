import {StyleSheet} from 'react-native';
import {Badge} from 'react-native-paper';
import {colors, fonts} from '../theme';

const MAX_DISPLAYED_COUNT = 99;

export default function CountBadge({count, style}) {
  if (!count) {
    return null;
  }
  return (
    <Badge size={20} allowFontScaling={false} style={[styles.badge, style]}>
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    backgroundColor: colors.match,
    color: colors.onPrimary,
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 19,
  },
});
