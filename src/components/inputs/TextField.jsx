import {StyleSheet, TextInput as NativeTextInput, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {
  MAX_FONT_SCALE,
  colors,
  radii,
  sizes,
  spacing,
  textStyles,
} from '../../theme';
import {countCodePoints} from '../../utils/text';
import AppText from '../AppText';
import Icon from '../Icon';
import FieldFrame from './FieldFrame';
import {fieldStyles} from './fieldStyles';

function LengthCounter({text, maxCount}) {
  const count = countCodePoints(text);
  return (
    <AppText
      variant="caption"
      color={count > maxCount ? 'error' : 'textSecondary'}>
      {`${count}/${maxCount}`}
    </AppText>
  );
}

export default function TextField({
  label,
  labelNote,
  hint,
  error,
  value,
  placeholder,
  icon,
  maxCount,
  multiline = false,
  editable = true,
  style,
  inputStyle,
  ...inputProps
}) {
  // Paper's own input has a fixed height, which clips large text, and delays its placeholder.
  function renderInput(nativeInputProps) {
    return (
      <View style={styles.row}>
        <NativeTextInput
          {...nativeInputProps}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          style={[fieldStyles.input, multiline && styles.multiline, inputStyle]}
        />
        {icon && (
          <Icon name={icon} color="textSecondary" style={fieldStyles.icon} />
        )}
      </View>
    );
  }

  return (
    <FieldFrame
      label={label}
      labelNote={labelNote}
      hint={hint}
      error={error}
      counter={
        maxCount && <LengthCounter text={value ?? ''} maxCount={maxCount} />
      }
      style={style}>
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={error || hint}
        value={value}
        error={Boolean(error)}
        multiline={multiline}
        editable={editable}
        // Without this an iOS number pad has no key that closes it.
        returnKeyType={multiline ? 'default' : 'done'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        render={renderInput}
        outlineStyle={styles.outline}
        style={[styles.field, !editable && styles.readOnlyField]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Paper applies `height` as the field's minimum height.
  field: {height: sizes.field, backgroundColor: colors.surface},
  readOnlyField: {backgroundColor: colors.surfaceVariant},
  outline: {borderRadius: radii.field},
  row: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: 1},
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingTop: spacing.md,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
});
