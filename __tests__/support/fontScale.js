import {Dimensions} from 'react-native';

/** Set the system text size, where 2 is 200%. Call it before rendering. */
export function setFontScale(fontScale) {
  const window = {...Dimensions.get('window'), fontScale};
  Dimensions.set({window, screen: window});
}
