import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  act,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {datePicker} from '../../src/adapters/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const isAndroid = Platform.OS === 'android';

function createDialog(props) {
  return (
    <datePicker.Dialog
      mode="date"
      title="Starts"
      value="2027-03-01"
      onConfirm={() => {}}
      onCancel={() => {}}
      {...props}
    />
  );
}

function renderDialog(props) {
  return renderAsync(createDialog(props), {wrapper: PaperProvider});
}

function getNativeOptions() {
  const nativePicker = isAndroid ? DateTimePickerAndroid.open : DateTimePicker;
  return nativePicker.mock.lastCall[0];
}

async function confirmInstant(timestamp) {
  act(() => getNativeOptions().onValueChange({}, new Date(timestamp)));
  if (!isAndroid) {
    await userEvent.press(screen.getByRole('button', {name: 'Done'}));
  }
}

async function dismissPicker() {
  if (isAndroid) {
    getNativeOptions().onDismiss();
  } else {
    await userEvent.press(screen.getByRole('button', {name: 'Close'}));
  }
}

test('passes the value and its limits to the native picker in UTC', async () => {
  await renderDialog({minimumDate: '2027-01-01', maximumDate: '2027-12-31'});

  expect(getNativeOptions()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-01T12:00:00Z'),
    minimumDate: new Date('2027-01-01T12:00:00Z'),
    maximumDate: new Date('2027-12-31T12:00:00Z'),
  });
});

test.each([
  ['date', '2027-03-01', '2027-03-28'],
  ['time', '19:30', '01:30'],
])(
  'returns the chosen %s as a plain string',
  async (mode, value, expectedValue) => {
    const onConfirm = jest.fn();
    await renderDialog({mode, value, onConfirm});

    await confirmInstant('2027-03-28T01:30:00Z');

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  },
);

test('calls onCancel when the picker is dismissed', async () => {
  const onCancel = jest.fn();
  await renderDialog({onCancel});

  await dismissPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('calls the latest onConfirm after its parent renders again', async () => {
  const onConfirm = jest.fn();
  await renderDialog();
  await screen.rerenderAsync(createDialog({onConfirm}));

  await confirmInstant('2027-03-28T12:00:00Z');

  expect(onConfirm).toHaveBeenCalledWith('2027-03-28');
});
