import {useState} from 'react';
import BottomSheet from '../overlays/BottomSheet';
import RadioRow from '../RadioRow';
import RowGroup from '../RowGroup';
import Pill from './Pill';

/** A null `value` means that the filter is unset; its row is named `anyLabel`. */
export default function FilterPill({
  label,
  anyLabel,
  options,
  value,
  onChange,
  style,
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function handleSelect(option) {
    setIsSheetVisible(false);
    onChange(option.value);
  }

  return (
    <>
      <Pill
        label={selectedOption?.label ?? label}
        accessibilityLabel={
          selectedOption ? `${label}: ${selectedOption.label}` : label
        }
        isSelected={Boolean(selectedOption)}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <BottomSheet
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <RowGroup role="radiogroup">
          {[{value: null, label: anyLabel}, ...options].map(option => (
            <RadioRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => handleSelect(option)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
