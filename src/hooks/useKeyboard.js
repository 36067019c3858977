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

/** Scrolls to the focused input when the keyboard opens, if it is inside `scrollViewRef`. */
export function useScrollToFocusedInput(scrollViewRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const scrollView = scrollViewRef.current;
      const contentView = scrollView?.getInnerViewRef();
      if (input && contentView?.contains(input)) {
        input.measureLayout(contentView, (left, top) =>
          scrollView.scrollTo({y: Math.max(0, top - FOCUSED_INPUT_TOP_MARGIN)}),
        );
      }
    });
    return () => subscription.remove();
  }, [scrollViewRef]);
}
