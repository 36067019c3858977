import {render, screen} from '@testing-library/react-native';
import {Pressable, Text, TextInput} from 'react-native';
import {findUnlabelledControls} from './accessibility';

function countUnlabelledControls(element) {
  render(element);
  const controlCount = findUnlabelledControls(screen.UNSAFE_root).length;
  screen.unmount();
  return controlCount;
}

test('accepts a button that its text names', () => {
  const button = (
    <Pressable role="button">
      <Text>Save</Text>
    </Pressable>
  );

  expect(countUnlabelledControls(button)).toBe(0);
});

test('reports a pressable without a role', () => {
  expect(countUnlabelledControls(<Pressable aria-label="Save" />)).toBe(1);
});

test('reports a button whose only text is an icon glyph', () => {
  const button = (
    <Pressable role="button">
      <Text>{'\uf127'}</Text>
    </Pressable>
  );

  expect(countUnlabelledControls(button)).toBe(1);
});

test('reports a text input without a label', () => {
  expect(countUnlabelledControls(<TextInput />)).toBe(1);
});
