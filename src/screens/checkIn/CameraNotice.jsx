import {ScrollView, StyleSheet} from 'react-native';
import {AppText, Button, IconDisc} from '../../components';
import {useAdapters} from '../../context/AdaptersContext';
import {spacing} from '../../theme';

/** Replaces the camera image when access is denied or the camera fails. */
export default function CameraNotice({isDenied, onRetry}) {
  const {systemSettings} = useAdapters();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconDisc icon="videocam-off-outline" tone="accent" isSolid size={56} />
      <AppText
        role="heading"
        variant="heading"
        color="onPrimary"
        align="center">
        {isDenied ? 'Camera access is off' : "The camera isn't available"}
      </AppText>
      <AppText color="onPrimaryMuted" align="center">
        You can still enter ticket codes or use the guest list.
      </AppText>
      <Button
        label={isDenied ? 'Allow camera in Settings' : 'Try again'}
        variant="onNavy"
        size="small"
        onPress={isDenied ? systemSettings.openAppSettings : onRetry}
        style={styles.action}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  action: {marginTop: spacing.sm},
});
