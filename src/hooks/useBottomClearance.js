import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme';

/** Bottom padding that lets scrolled content clear the floating tab bar or the home indicator. */
export function useBottomClearance() {
  const {bottom} = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return (tabBarHeight ?? bottom) + spacing.lg;
}
