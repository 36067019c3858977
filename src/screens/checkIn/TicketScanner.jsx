import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, PatternHeader} from '../../components';
import {useAdapters} from '../../context/AdaptersContext';
import {colors, radii} from '../../theme';
import CameraNotice from './CameraNotice';
import {useCamera} from './useCamera';
import {usePresentationFilter} from './usePresentationFilter';
import Viewfinder from './Viewfinder';

/** The camera with the screen's header above it. `children` lie over its lower edge. */
export default function TicketScanner({
  title,
  isPaused,
  onCodePresented,
  children,
}) {
  const {qrScanner} = useAdapters();
  const {status, isVisible, requestCamera, reportUnavailable} = useCamera();
  const handleFrame = usePresentationFilter(onCodePresented);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasCamera = status === 'granted';
  const isActive = isVisible && !isPaused;

  return (
    <View style={styles.scanner}>
      {hasCamera && (
        <>
          <qrScanner.CameraView
            isActive={isActive}
            isTorchOn={isTorchOn && isActive}
            onCodeScanned={handleFrame}
            onUnavailable={reportUnavailable}
            style={StyleSheet.absoluteFill}
          />
          <Viewfinder />
        </>
      )}
      <PatternHeader
        title={title}
        isTransparent
        right={
          hasCamera && (
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              variant={isTorchOn ? 'surface' : 'onNavy'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
      />
      {(status === 'denied' || status === 'unavailable') && (
        <CameraNotice isDenied={status === 'denied'} onRetry={requestCamera} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The image continues behind the rounded corners of the panel below.
  scanner: {
    flex: 1,
    overflow: 'hidden',
    paddingBottom: radii.sheet,
    backgroundColor: colors.primaryDark,
  },
});
