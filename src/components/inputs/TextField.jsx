import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, spacing, textStyles} from '../../theme';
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
  icon,
  maxCount,
  multiline = false,
  editable = true,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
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
      <View
        style={[
          fieldStyles.box,
          !editable && styles.readOnlyBox,
          isFocused && fieldStyles.focusedBox,
          error && fieldStyles.invalidBox,
        ]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          multiline={multiline}
          editable={editable}
          onFocus={handleFocus}
          onBlur={handleBlur}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[fieldStyles.input, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {icon && (
          <Icon name={icon} color="textSecondary" style={fieldStyles.icon} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  readOnlyBox: {backgroundColor: colors.surfaceVariant},
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingTop: spacing.md,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
});
