import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useAdapters} from '../../context/AdaptersContext';

/**
 * Requests the camera on mount. `status` is 'requesting', 'granted', 'denied' or
 * 'unavailable'; `isVisible` is whether the screen is in front of the user.
 */
export function useCamera() {
  const {qrScanner} = useAdapters();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [status, setStatus] = useState('requesting');

  const requestCamera = useCallback(() => {
    qrScanner
      .requestPermission()
      .then(setStatus, () => setStatus('unavailable'));
  }, [qrScanner]);
  const reportUnavailable = useCallback(() => setStatus('unavailable'), []);

  useEffect(() => {
    requestCamera();
    const subscription = AppState.addEventListener('change', appState => {
      setIsForeground(appState === 'active');
      // The user may be returning from Settings.
      if (appState === 'active' && qrScanner.getPermission() === 'granted') {
        setStatus('granted');
      }
    });
    return () => subscription.remove();
  }, [qrScanner, requestCamera]);

  return {
    status,
    isVisible: isFocused && isForeground,
    requestCamera,
    reportUnavailable,
  };
}
