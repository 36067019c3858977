import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';

import {BottomSheet, Button} from '../components';
import {colors} from '../theme';

// The native pickers exchange instants. Running them in UTC, which has no clock
// changes, makes every wall-clock value selectable in any phone's zone.
const PICKER_TIME_ZONE = 'UTC';

function parseValue(mode, value) {
  return new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
  );
}

function formatValue(mode, date) {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}

function getPickerOptions({mode, value, minimumDate, maximumDate}) {
  return {
    mode,
    value: parseValue(mode, value),
    minimumDate: minimumDate ? parseValue('date', minimumDate) : undefined,
    maximumDate: maximumDate ? parseValue('date', maximumDate) : undefined,
    timeZoneName: PICKER_TIME_ZONE,
  };
}

/**
 * Uses the imperative API, because the library's component resets the open
 * dialog whenever its parent renders with new callbacks.
 */
function AndroidDialog({onConfirm, onCancel, ...pickerProps}) {
  const [options] = useState(() => getPickerOptions(pickerProps));
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) =>
        handleConfirm(formatValue(options.mode, date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(options.mode);
    };
  }, [options]);

  return null;
}

function IosDialog({title, onConfirm, onCancel, ...pickerProps}) {
  const [selectedValue, setSelectedValue] = useState(pickerProps.value);

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedValue)} />}>
      <DateTimePicker
        {...getPickerOptions({...pickerProps, value: selectedValue})}
        display="spinner"
        themeVariant="light"
        textColor={colors.text}
        onValueChange={(_event, date) =>
          setSelectedValue(formatValue(pickerProps.mode, date))
        }
        style={styles.picker}
      />
    </BottomSheet>
  );
}

/**
 * Dialog is mounted while it is open. Its props are {mode: 'date' | 'time',
 * title, value, minimumDate, maximumDate, onConfirm(value), onCancel()}, and
 * values are 'YYYY-MM-DD' or 'HH:mm'.
 */
export const datePicker = {
  Dialog: Platform.OS === 'android' ? AndroidDialog : IosDialog,
};

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
