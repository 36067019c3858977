import {fireEventAsync, screen, userEvent} from '@testing-library/react-native';
import {Picker} from '@react-native-picker/picker';
import {Formik} from 'formik';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {
  DateTimeField,
  FormField,
  PillField,
  SelectField,
} from '../../src/components';
import {GENDER_LABELS, toOptions} from '../../src/utils/labels';
import {renderScreen} from '../support';
import {chooseDate} from '../support/fakeAdapters';

const OPTIONS = toOptions(GENDER_LABELS);

async function renderField({initialValue = '', validate, ...fieldProps}) {
  const formikRef = createRef();
  await renderScreen(
    <Formik
      innerRef={formikRef}
      initialValues={{field: initialValue}}
      validate={validate}>
      <FormField name="field" label="Field" {...fieldProps} />
    </Formik>,
  );
  return () => formikRef.current.values.field;
}

test('a text field shows its error after it loses focus', async () => {
  await renderField({validate: () => ({field: 'Too short'})});

  await userEvent.type(screen.getByLabelText('Field'), 'M');

  expect(await screen.findByRole('alert')).toHaveTextContent('Too short');
});

test('a text field shows no error during its first edit', async () => {
  await renderField({validate: () => ({field: 'Too short'})});

  await userEvent.type(screen.getByLabelText('Field'), 'M', {skipBlur: true});

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the counter counts code points', async () => {
  await renderField({initialValue: '🎉🎉', maxCount: 300});

  expect(screen.getByText('2/300')).toBeVisible();
});

test('a multiple-choice field removes a selected value when it is pressed', async () => {
  const getValue = await renderField({
    component: PillField,
    isMultiple: true,
    options: OPTIONS,
    initialValue: ['woman', 'man'],
  });

  await userEvent.press(screen.getByRole('checkbox', {name: 'Woman'}));

  expect(getValue()).toEqual(['man']);
});

test('a select field stores the chosen value', async () => {
  const getValue = await renderField({
    component: SelectField,
    options: OPTIONS,
  });
  if (Platform.OS === 'ios') {
    await userEvent.press(screen.getByRole('button', {name: 'Field'}));
  }

  await fireEventAsync(
    screen.UNSAFE_getByType(Picker),
    'valueChange',
    'non_binary',
  );

  expect(getValue()).toBe('non_binary');
});

test('a date and time field keeps the time when the date changes', async () => {
  const getValue = await renderField({
    component: DateTimeField,
    initialValue: '2027-03-20T19:30',
  });

  await userEvent.press(screen.getByRole('button', {name: 'Field date'}));
  await chooseDate('2027-04-03');

  expect(getValue()).toBe('2027-04-03T19:30');
});
