import {formatTimeOfDay} from '../../utils/dateTime';
import DateField from './DateField';

/** `value` is 'HH:mm'. */
export default function TimeField(fieldProps) {
  return (
    <DateField
      mode="time"
      format={formatTimeOfDay}
      placeholder="Time"
      {...fieldProps}
    />
  );
}
