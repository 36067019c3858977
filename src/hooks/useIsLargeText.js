import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** Return whether the system text size leaves no room for side-by-side columns. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
