import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, textStyles} from '../../theme';

const HORIZONTAL_PADDING = 14;

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  // The shadow thickens the border without moving the content.
  invalidBox: {
    borderColor: colors.error,
    boxShadow: `0 0 0 1px ${colors.error}`,
  },
  // No lineHeight: it misaligns a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  value: {
    flex: 1,
    paddingLeft: HORIZONTAL_PADDING,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  icon: {marginRight: HORIZONTAL_PADDING},
});
