import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether the phone is short enough that artwork should shrink to make room. */
export function useIsCompactScreen() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
