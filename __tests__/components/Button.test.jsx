import {screen, userEvent} from '@testing-library/react-native';
import {Button} from '../../src/components';
import {renderScreen} from '../support';

async function pressButtonTwice(buttonProps) {
  await renderScreen(<Button label="Save" {...buttonProps} />);
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
}

test('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));

  await pressButtonTwice({onPress});

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a second press after the first has settled', async () => {
  const onPress = jest.fn(async () => {});

  await pressButtonTwice({onPress});

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each(['isLoading', 'isDisabled'])(
  'ignores presses when %s',
  async propName => {
    const onPress = jest.fn();

    await pressButtonTwice({onPress, [propName]: true});

    expect(onPress).not.toHaveBeenCalled();
  },
);
