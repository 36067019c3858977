import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import {
  BottomSheet,
  Button,
  ConfirmDialog,
  FormScreen,
} from '../../src/components';
import SignInLayout from '../../src/screens/auth/SignInLayout';
import {renderScreen} from '../support';

const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 300;
const INPUT_TOP = 700;
const LABEL_TOP = 656;

const CONTAINERS = Object.entries({
  'a form': <FormScreen footer={<Button label="Save" />} />,
  'the sign-in page': <SignInLayout />,
  'a sheet': <BottomSheet isVisible title="Report" />,
  'a dialog': (
    <ConfirmDialog isVisible title="Suspend?" confirmLabel="Suspend" />
  ),
});

/** Emits this platform's events for `transition`, which is 'Show' or 'Hide'. */
function emitKeyboardEvents(transition) {
  const phases = Platform.select({ios: ['Will', 'Did'], android: ['Did']});
  const endCoordinates = {
    height: KEYBOARD_HEIGHT,
    screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT,
  };
  return act(async () => {
    for (const phase of phases) {
      DeviceEventEmitter.emit(`keyboard${phase}${transition}`, {
        endCoordinates,
      });
    }
  });
}

function getHostView(componentType) {
  const [hostView] = screen
    .UNSAFE_getByType(componentType)
    .findAll(({type}) => typeof type === 'string');
  return hostView;
}

function reportHeight(componentType, height) {
  return fireEventAsync(getHostView(componentType), 'layout', {
    nativeEvent: {layout: {y: 0, height}},
    persist: () => {},
  });
}

/** Jest has no native layout or focus, so this supplies both. Returns the mock of scrollTo. */
function mockFocusedInput({isInsideScrollView}) {
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.getInnerViewRef = () => ({contains: () => isInsideScrollView});
  scrollView.scrollTo = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (contentView, onMeasured) => onMeasured(0, INPUT_TOP),
  });
  return scrollView.scrollTo;
}

beforeEach(() => emitKeyboardEvents('Hide'));

test.each(CONTAINERS)('%s ends above the keyboard', async (name, element) => {
  await renderScreen(element);
  await reportHeight(KeyboardAvoidingView, WINDOW_HEIGHT);

  await emitKeyboardEvents('Show');

  expect(getHostView(KeyboardAvoidingView)).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT,
  });
});

test.each(CONTAINERS)(
  '%s scrolls to its focused field',
  async (name, element) => {
    await renderScreen(element);
    const scrollTo = mockFocusedInput({isInsideScrollView: true});

    await emitKeyboardEvents('Show');

    expect(scrollTo).toHaveBeenCalledWith({y: LABEL_TOP});
  },
);

test('a form scrolls again once the keyboard has shrunk it', async () => {
  await renderScreen(<FormScreen />);
  await emitKeyboardEvents('Show');
  const scrollTo = mockFocusedInput({isInsideScrollView: true});

  await reportHeight(ScrollView, WINDOW_HEIGHT - KEYBOARD_HEIGHT);

  expect(scrollTo).toHaveBeenCalledWith({y: LABEL_TOP});
});

test('a form does not scroll for a field outside it', async () => {
  await renderScreen(<FormScreen />);
  const scrollTo = mockFocusedInput({isInsideScrollView: false});

  await emitKeyboardEvents('Show');

  expect(scrollTo).not.toHaveBeenCalled();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderScreen(<BottomSheet isVisible title="Report" />);

  expect(dismissKeyboard).toHaveBeenCalled();
});
