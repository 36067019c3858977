import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {spacing} from '../../theme';
import FieldFrame from './FieldFrame';
import Pill from './Pill';

/** With `isMultiple`, `value` is an array of option values. */
export default function PillField({
  options,
  value,
  onChange,
  isMultiple = false,
  isJustified = false,
  isDisabled = false,
  ...frameProps
}) {
  const isNarrow = useIsNarrowScreen();
  const selectedValues = isMultiple ? value : [value];

  function handlePress(optionValue) {
    if (!isMultiple) {
      onChange(optionValue);
    } else if (value.includes(optionValue)) {
      onChange(value.filter(selectedValue => selectedValue !== optionValue));
    } else {
      onChange([...value, optionValue]);
    }
  }

  return (
    <FieldFrame {...frameProps}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={frameProps.label}
        style={styles.pills}>
        {options.map(option => (
          <Pill
            key={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            isDisabled={isDisabled}
            isDimmed={isDisabled}
            onPress={() => handlePress(option.value)}
            style={
              isJustified && [
                styles.justifiedPill,
                isNarrow && styles.halfWidthPill,
              ]
            }
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  justifiedPill: {flexGrow: 1, paddingHorizontal: spacing.sm},
  halfWidthPill: {flexBasis: '40%'},
});
