import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsOffline} from '../hooks/useIsOffline';
import {spacing} from '../theme';
import Chip from './Chip';

/** `isForced` shows the banner while HTTP works, as when only the socket is disconnected. */
export default function OfflineBanner({
  message = "You're offline",
  isForced = false,
  style,
}) {
  const isVisible = useIsOffline() || isForced;
  useAnnouncement(isVisible && message);
  if (!isVisible) {
    return null;
  }
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, style]}>
      <Chip
        icon="cloud-offline-outline"
        tone="accent"
        label={message}
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.lg,
  },
  chip: {
    minHeight: 32,
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderRadius: 16,
  },
});
