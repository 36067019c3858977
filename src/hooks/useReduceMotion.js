import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

const listeners = new Set();
let isMotionReduced = false;
let isObserving = false;

function handleSettingChange(isEnabled) {
  isMotionReduced = isEnabled;
  listeners.forEach(listener => listener());
}

// Every pressable reads the setting, so they share one native subscription.
function subscribeToSetting(listener) {
  if (!isObserving) {
    isObserving = true;
    AccessibilityInfo.isReduceMotionEnabled().then(handleSettingChange);
    AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      handleSettingChange,
    );
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReduceMotion() {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
