import {useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useRef} from 'react';
import {Keyboard} from 'react-native';
import {spacing} from '../theme';

/**
 * Scroll to the first invalid field after a refused submission.
 *
 * @returns {(name: string) => import('react').RefCallback} creates the ref of the View around a field
 */
export function useScrollToFirstError(scrollViewRef) {
  const {errors, isSubmitting, submitCount} = useFormikContext();
  const fieldViews = useRef(new Map());

  const scrollToFirstError = useEffectEvent(() => {
    const scrollView = scrollViewRef.current;
    const invalidName = [...fieldViews.current.keys()].find(
      name => errors[name],
    );
    if (!invalidName) {
      return;
    }
    // An open keyboard would scroll back to its own field.
    Keyboard.dismiss();
    fieldViews.current
      .get(invalidName)
      .measureLayout(scrollView.getInnerViewRef(), (left, top) =>
        scrollView.scrollTo({y: Math.max(0, top - spacing.md)}),
      );
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      scrollToFirstError();
    }
  }, [isSubmitting, submitCount]);

  return name => view => {
    fieldViews.current.set(name, view);
  };
}
