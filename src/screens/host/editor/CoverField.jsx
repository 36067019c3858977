import {StyleSheet, View} from 'react-native';
import {ErrorText, EventCover, PhotoUploadRecovery} from '../../../components';
import {usePhotoUpload} from '../../../hooks/usePhotoUpload';
import {radii, spacing} from '../../../theme';
import ChipButton from '../ChipButton';

export const COVER_HEIGHT = 132;

/** `value` is `{id, uri}`, or null for the default artwork of `eventType`. */
export default function CoverField({
  value: cover,
  onChange,
  error,
  eventId,
  eventType,
}) {
  const upload = usePhotoUpload('cover', onChange);
  const coverUrl = upload.uploadingUri ?? cover?.uri;
  const pickLabel = cover ? 'Change photo' : 'Add a cover photo';

  return (
    <>
      <EventCover
        event={{id: eventId, type: eventType, coverUrl}}
        style={styles.cover}>
        <View style={styles.actions}>
          {cover && !upload.isBusy && (
            <ChipButton
              label="Remove photo"
              icon="trash-outline"
              onPress={() => onChange(null)}
            />
          )}
          <ChipButton
            label={upload.uploadingUri ? 'Uploading…' : pickLabel}
            icon="image-outline"
            isDisabled={upload.isBusy}
            onPress={upload.addPhoto}
          />
        </View>
      </EventCover>
      <ErrorText message={upload.errorMessage ?? error} />
      <PhotoUploadRecovery upload={upload} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: COVER_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
