import {useFormikContext} from 'formik';
import {
  CheckboxRow,
  DateField,
  FormField,
  TimeField,
} from '../../../components';
import {getServerTime} from '../../../services/serverClock';
import {formatDate} from '../../../utils/dateTime';
import {formatDateWithYear, toLocalDate} from '../../../utils/eventDates';
import EqualColumns from '../EqualColumns';
import {inferEndDate} from './eventFormValues';

export default function ScheduleFields() {
  const {values, setFieldValue} = useFormikContext();
  const {startDate, endDate, timeZone} = values;
  const today = toLocalDate(getServerTime(), timeZone);
  const isMultiDay = endDate !== null;
  const endsNextDay = !isMultiDay && values.endTime <= values.startTime;
  const nextDayHint = startDate
    ? `Next day, ${formatDate(inferEndDate(values))}`
    : 'Next day';

  return (
    <>
      <FormField
        name="startDate"
        component={DateField}
        label="Date"
        format={formatDateWithYear}
        minimumDate={today}
      />
      <EqualColumns>
        <FormField name="startTime" component={TimeField} label="Starts" />
        <FormField
          name="endTime"
          component={TimeField}
          label="Ends"
          hint={endsNextDay && nextDayHint}
        />
      </EqualColumns>
      <CheckboxRow
        label="Runs for more than a day"
        value={isMultiDay}
        onChange={isChecked => setFieldValue('endDate', isChecked ? '' : null)}
      />
      {isMultiDay && (
        <FormField
          name="endDate"
          component={DateField}
          label="Last day"
          format={formatDateWithYear}
          initialValue={startDate}
          minimumDate={startDate || today}
        />
      )}
    </>
  );
}
