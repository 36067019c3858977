import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../components';
import {colors, radii, spacing} from '../../theme';

export const CODE_LENGTH = 6;

/** One real input drawn as six boxes, so that paste and one-time-code autofill work. */
export default function CodeInput({value, onChange, hasError}) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  // maxLength is not used: it would cut a pasted "123 456" before the space is removed.
  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '');
    const isRetyped =
      value.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    const newDigits = isRetyped ? digits.slice(CODE_LENGTH) : digits;
    onChange(newDigits.slice(0, CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === activeIndex && styles.activeBox,
              hasError && styles.invalidBox,
            ]}>
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        selectionColor={colors.transparent}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  activeBox: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  invalidBox: {borderWidth: 2, borderColor: colors.error},
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.transparent,
    // iOS sends no touches to a view whose opacity is below 0.01.
    opacity: 0.02,
  },
});
