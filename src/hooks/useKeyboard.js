import {useEffect, useState} from 'react';
import {Keyboard, Platform, TextInput} from 'react-native';
import {spacing} from '../theme';

// Android has no "will" events.
const SHOW_EVENT =
  Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT =
  Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

// Leaves the field's label visible above it.
const FOCUSED_INPUT_TOP_MARGIN = spacing.xxl + spacing.md;

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}

function scrollToFocusedInput(scrollView) {
  if (!Keyboard.isVisible()) {
    return;
  }
  const input = TextInput.State.currentlyFocusedInput();
  const contentView = scrollView?.getInnerViewRef();
  if (input && contentView?.contains(input)) {
    input.measureLayout(contentView, (left, top) =>
      scrollView.scrollTo({y: Math.max(0, top - FOCUSED_INPUT_TOP_MARGIN)}),
    );
  }
}

/**
 * Keeps a focused input inside `scrollViewRef` above the keyboard.
 *
 * @returns {() => void} the scroll view's `onLayout` handler. Android shrinks the view after
 *   keyboardDidShow, and until then it cannot scroll far enough to reveal its last field.
 */
export function useScrollToFocusedInput(scrollViewRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);

  return () => scrollToFocusedInput(scrollViewRef.current);
}
