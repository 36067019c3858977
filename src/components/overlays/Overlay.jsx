import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from 'react-native';
import {Portal} from 'react-native-paper';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useTransitionValue} from '../../hooks/useTransitionValue';
import {colors, durations} from '../../theme';
import {useHiddenBackground} from './OverlayBackground';

/** Stays true after `isVisible` turns false, for the length of the exit animation. */
function useIsMounted(isVisible) {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isVisible || !isMounted) {
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), durations.medium);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  return isMounted;
}

/** Calls `onClose` when another screen covers the owning screen. */
function useCloseOnBlur(onClose, isVisible) {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onClose);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    return navigation?.addListener('blur', () => handleBlur());
  }, [isVisible, navigation]);
}

/**
 * The backdrop and lifecycle of sheets and dialogs; `children(progress)` renders the content.
 * It uses a Portal because iOS drops a native Modal that opens while another is closing.
 */
export default function Overlay({isVisible, onClose, style, children}) {
  const isMounted = useIsMounted(isVisible);
  const progress = useTransitionValue(isVisible, {isAnimatedOnMount: true});
  useAndroidBack(onClose, isVisible);
  useCloseOnBlur(onClose, isVisible);
  useHiddenBackground(isVisible);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={!isVisible}
        accessibilityViewIsModal={isVisible}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isVisible && styles.closing, style]}>
        <Animated.View style={[StyleSheet.absoluteFill, {opacity: progress}]}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={styles.backdrop}
          />
        </Animated.View>
        {children(progress)}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  closing: {pointerEvents: 'none'},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
});
