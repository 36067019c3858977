import {formatTimeOfDay} from '../../utils/dateTime';
import DatePickerButton from './DatePickerButton';
import FieldFrame from './FieldFrame';

/** `value` is 'HH:mm'. */
export default function TimeField({
  label,
  labelNote,
  hint,
  error,
  placeholder = 'Time',
  style,
  ...pickerProps
}) {
  return (
    <FieldFrame
      label={label}
      labelNote={labelNote}
      hint={hint}
      error={error}
      style={style}>
      <DatePickerButton
        mode="time"
        label={label}
        format={formatTimeOfDay}
        placeholder={placeholder}
        isInvalid={Boolean(error)}
        {...pickerProps}
      />
    </FieldFrame>
  );
}
