import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useAdapters} from '../../context/AdaptersContext';
import {getServerTime} from '../../services/serverClock';
import {toWallClock} from '../../utils/dateTime';
import FieldButton from './FieldButton';

export const DEFAULT_TIME = '19:00';

export function getDefaultDate() {
  return toWallClock(getServerTime()).split('T')[0];
}

/** `value` is 'YYYY-MM-DD' when `mode` is 'date' and 'HH:mm' when it is 'time'. */
export default function DatePickerButton({
  mode,
  label,
  value,
  initialValue,
  minimumDate,
  maximumDate,
  format,
  onChange,
  ...buttonProps
}) {
  const {datePicker} = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const isDateMode = mode === 'date';

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <FieldButton
        label={label}
        text={value && format(value)}
        icon={isDateMode ? 'calendar-outline' : 'time-outline'}
        onPress={handleOpen}
        {...buttonProps}
      />
      {isOpen && (
        <datePicker.Dialog
          mode={mode}
          title={label}
          value={
            value ||
            initialValue ||
            (isDateMode ? getDefaultDate() : DEFAULT_TIME)
          }
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
