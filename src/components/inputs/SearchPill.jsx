import {StyleSheet, TextInput, View} from 'react-native';
import {MAX_FONT_SCALE, colors, radii, sizes, spacing} from '../../theme';
import Icon from '../Icon';
import PressableScale from '../PressableScale';
import {fieldStyles} from './fieldStyles';

const VARIANTS = {
  onNavy: {
    background: 'primaryRaised',
    border: 'primaryRaised',
    content: 'onPrimary',
    muted: 'onPrimaryMuted',
  },
  surface: {
    background: 'surface',
    border: 'outline',
    content: 'text',
    muted: 'textSecondary',
  },
};

export default function SearchPill({
  label,
  value,
  onChangeText,
  variant = 'onNavy',
  style,
  ...inputProps
}) {
  const {background, border, content, muted} = VARIANTS[variant];
  return (
    <View
      style={[
        styles.pill,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}>
      <Icon name="search-outline" color={content} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholderTextColor={colors[muted]}
        selectionColor={colors[muted]}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        style={[fieldStyles.input, styles.input, {color: colors[content]}]}
        {...inputProps}
      />
      {value ? (
        <PressableScale
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}>
          <Icon name="close-circle" color={content} />
        </PressableScale>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  input: {paddingHorizontal: spacing.sm},
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
