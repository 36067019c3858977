import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldFrame, PhotoUploadRecovery} from '../../components';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import {spacing} from '../../theme';
import PhotoActionsSheet from './PhotoActionsSheet';
import {EmptyTile, PhotoTile, UploadingTile} from './PhotoTiles';
import {MAX_PHOTO_COUNT} from './profileSchema';

/** `value` is a list of `{id, uri}`, main photo first. */
export default function PhotosField({value: photos, onChange, error}) {
  const [selectedPhoto, setSelectedPhoto] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const upload = usePhotoUpload('profile', photo =>
    onChange([...photos, photo]),
  );
  const emptyTileCount =
    MAX_PHOTO_COUNT - photos.length - (upload.uploadingUri ? 1 : 0);

  function editPhoto(photo) {
    setSelectedPhoto(photo);
    setIsSheetVisible(true);
  }

  return (
    <View style={styles.field}>
      <FieldFrame
        label="Photos"
        labelNote={`1 to ${MAX_PHOTO_COUNT}`}
        error={upload.errorMessage ?? error}>
        <View style={styles.tiles}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              uri={photo.uri}
              label={`Edit photo ${index + 1}`}
              onPress={() => editPhoto(photo)}
            />
          ))}
          {upload.uploadingUri && <UploadingTile uri={upload.uploadingUri} />}
          {Array.from({length: emptyTileCount}, (_, index) => (
            <EmptyTile
              key={index}
              isFirst={index === 0}
              isDisabled={upload.isBusy}
              onPress={upload.addPhoto}
            />
          ))}
        </View>
      </FieldFrame>
      <PhotoUploadRecovery upload={upload} />
      {selectedPhoto && (
        <PhotoActionsSheet
          isVisible={isSheetVisible}
          photo={selectedPhoto}
          photos={photos}
          onChange={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.md},
  tiles: {flexDirection: 'row', gap: spacing.sm},
});
