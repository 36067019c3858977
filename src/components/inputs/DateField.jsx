import {formatFullDate} from '../../utils/dateTime';
import DatePickerButton from './DatePickerButton';
import FieldFrame from './FieldFrame';

/** `value` is 'YYYY-MM-DD'. */
export default function DateField({
  label,
  labelNote,
  hint,
  error,
  placeholder = 'Choose a date',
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
        mode="date"
        label={label}
        format={formatFullDate}
        placeholder={placeholder}
        isInvalid={Boolean(error)}
        {...pickerProps}
      />
    </FieldFrame>
  );
}
