import {FormikProvider, useFormik} from 'formik';
import {useEffect} from 'react';
import {object} from 'yup';
import {
  AppText,
  Button,
  ErrorText,
  FormField,
  RadioRow,
  RowGroup,
} from '../../components';
import {createTextSchema} from '../../utils/validation';
import {REPORT_REASONS} from './reportLabels';

const MAX_NOTE_LENGTH = 1000;
const EMPTY_DRAFT = {reason: null, note: ''};

const reportSchema = object({note: createTextSchema(MAX_NOTE_LENGTH)});

function ReasonField({value, onChange}) {
  return (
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
  );
}

export default function ReportForm({
  draft = EMPTY_DRAFT,
  hasThread,
  onDraftChange,
  onSubmit,
}) {
  const formik = useFormik({
    initialValues: draft,
    validationSchema: reportSchema,
    onSubmit,
  });

  useEffect(() => {
    onDraftChange(formik.values);
  }, [formik.values, onDraftChange]);

  return (
    <FormikProvider value={formik}>
      <FormField name="reason" component={ReasonField} />
      <FormField
        name="note"
        label="What happened?"
        labelNote="optional"
        maxCount={MAX_NOTE_LENGTH}
        multiline
      />
      <AppText variant="caption" color="textSecondary">
        Reporting also blocks them. We never say who reported them.
        {hasThread && ' The organisers will be able to read this chat.'}
      </AppText>
      <ErrorText message={formik.status} />
      <Button
        label="Report and block"
        variant="destructive"
        isDisabled={!formik.values.reason}
        isLoading={formik.isSubmitting}
        onPress={formik.submitForm}
      />
    </FormikProvider>
  );
}
