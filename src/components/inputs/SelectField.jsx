import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {colors, fonts} from '../../theme';
import Button from '../Button';
import BottomSheet from '../overlays/BottomSheet';
import FieldButton from './FieldButton';
import FieldFrame from './FieldFrame';

/** Option values are strings. The placeholder row has the value ''. */
export default function SelectField({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...frameProps
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {label, error} = frameProps;
  const buttonProps = {
    text: options.find(option => option.value === value)?.label,
    placeholder,
    icon: 'chevron-down',
    isInvalid: Boolean(error),
  };

  function renderPicker(style) {
    return (
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value ?? ''}
        onValueChange={selectedValue => onChange(selectedValue)}
        itemStyle={styles.wheelItem}
        style={style}>
        {[{value: '', label: placeholder}, ...options].map(option => (
          <Picker.Item
            key={option.value}
            value={option.value}
            label={option.label}
          />
        ))}
      </Picker>
    );
  }

  // The iOS picker is an inline wheel, so it needs a sheet.
  if (Platform.OS === 'ios') {
    const closeSheet = () => setIsSheetVisible(false);
    return (
      <FieldFrame {...frameProps}>
        <FieldButton
          label={label}
          onPress={() => setIsSheetVisible(true)}
          {...buttonProps}
        />
        <BottomSheet
          title={`Choose ${label.toLowerCase()}`}
          isVisible={isSheetVisible}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}>
          {renderPicker()}
        </BottomSheet>
      </FieldFrame>
    );
  }

  // The Android picker opens its own dialog; it lies invisibly over the themed field.
  return (
    <FieldFrame {...frameProps}>
      <View>
        <FieldButton aria-hidden isDisabled {...buttonProps} />
        <View style={StyleSheet.absoluteFill}>
          {renderPicker(styles.invisiblePicker)}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  wheelItem: {color: colors.text, fontFamily: fonts.medium},
  invisiblePicker: {width: '100%', height: '100%', opacity: 0.011},
});
