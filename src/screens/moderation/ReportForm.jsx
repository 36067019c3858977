import {Formik} from 'formik';
import {object, string} from 'yup';
import {
  AppText,
  ErrorText,
  FormField,
  RadioRow,
  RowGroup,
} from '../../components';
import {createTextSchema} from '../../utils/validation';
import {REPORT_REASONS} from './reportLabels';

const MAX_NOTE_LENGTH = 1000;
const EMPTY_DRAFT = {reason: '', note: ''};

const reportSchema = object({
  reason: string().required('Choose a reason'),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

function ReasonField({value, error, onChange}) {
  return (
    <>
      <ErrorText message={error} />
      <RowGroup role="radiogroup" aria-label="Reason">
        {Object.entries(REPORT_REASONS).map(
          ([reason, {title, description, icon}]) => (
            <RadioRow
              key={reason}
              title={title}
              subtitle={description}
              icon={icon}
              isSelected={reason === value}
              onPress={() => onChange(reason)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}

export default function ReportForm({
  ref,
  draft = EMPTY_DRAFT,
  hasThread,
  onSubmit,
}) {
  return (
    <Formik
      innerRef={ref}
      initialValues={draft}
      validationSchema={reportSchema}
      onSubmit={onSubmit}>
      <>
        <AppText variant="caption" color="textSecondary">
          We never tell them who sent a report.
          {hasThread && ' The organisers will be able to read this chat.'}
        </AppText>
        <FormField name="reason" component={ReasonField} />
        <FormField
          name="note"
          label="What happened?"
          labelNote="optional"
          maxCount={MAX_NOTE_LENGTH}
          multiline
        />
      </>
    </Formik>
  );
}
