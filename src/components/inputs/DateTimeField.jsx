import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {formatDate, formatTimeOfDay} from '../../utils/dateTime';
import DatePickerButton, {
  DEFAULT_TIME,
  getDefaultDate,
} from './DatePickerButton';
import FieldFrame from './FieldFrame';

/** `value` is 'YYYY-MM-DDTHH:mm'. While it is empty, `initialValue` supplies the part not chosen. */
export default function DateTimeField({
  value,
  initialValue,
  minimumDate,
  onChange,
  ...frameProps
}) {
  const {label, error} = frameProps;
  const [date, time] = (
    value ||
    initialValue ||
    `${getDefaultDate()}T${DEFAULT_TIME}`
  ).split('T');
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.row}>
        <DatePickerButton
          mode="date"
          label={`${label} date`}
          placeholder="Date"
          value={value && date}
          initialValue={date}
          minimumDate={minimumDate}
          format={formatDate}
          isInvalid={Boolean(error)}
          onChange={selectedDate => onChange(`${selectedDate}T${time}`)}
          style={styles.date}
        />
        <DatePickerButton
          mode="time"
          label={`${label} time`}
          placeholder="Time"
          value={value && time}
          initialValue={time}
          format={formatTimeOfDay}
          isInvalid={Boolean(error)}
          onChange={selectedTime => onChange(`${date}T${selectedTime}`)}
          style={styles.time}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  date: {flex: 6},
  time: {flex: 5},
});
