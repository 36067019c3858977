import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const SetOverlayCountContext = createContext(() => {});

export function useHiddenBackground(isOverlayVisible) {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    if (!isOverlayVisible) {
      return undefined;
    }
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [isOverlayVisible, setOverlayCount]);
}

/**
 * Hides `children` from screen readers behind a sheet or dialog. accessibilityViewIsModal is
 * iOS only and covers only siblings, of which a Portal's content has none.
 */
export default function OverlayBackground({children}) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <View
        collapsable={false}
        accessibilityElementsHidden={overlayCount > 0}
        importantForAccessibility={
          overlayCount > 0 ? 'no-hide-descendants' : 'auto'
        }
        style={styles.background}>
        {children}
      </View>
    </SetOverlayCountContext>
  );
}

const styles = StyleSheet.create({
  background: {flex: 1},
});
