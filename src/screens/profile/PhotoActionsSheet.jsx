import {StyleSheet} from 'react-native';
import {Avatar, BottomSheet, ListRow, RowGroup} from '../../components';

/** Reorders or removes `photo`, which is one of `photos`. */
export default function PhotoActionsSheet({
  isVisible,
  photo,
  photos,
  onChange,
  onClose,
}) {
  const index = photos.findIndex(({id}) => id === photo.id);
  const otherPhotos = photos.filter(({id}) => id !== photo.id);

  function applyChange(newPhotos) {
    onClose();
    onChange(newPhotos);
  }

  function movePhoto(newIndex) {
    applyChange([
      ...otherPhotos.slice(0, newIndex),
      photo,
      ...otherPhotos.slice(newIndex),
    ]);
  }

  return (
    <BottomSheet isVisible={isVisible} title="Edit photo" onClose={onClose}>
      <Avatar uri={photo.uri} size={132} isSquare style={styles.preview} />
      <RowGroup>
        {index > 0 && (
          <ListRow
            title="Make main photo"
            subtitle="The one guests see after an event"
            icon="star-outline"
            hasChevron={false}
            onPress={() => movePhoto(0)}
          />
        )}
        {index < photos.length - 1 && (
          <ListRow
            title="Move right"
            icon="arrow-forward-outline"
            hasChevron={false}
            onPress={() => movePhoto(index + 1)}
          />
        )}
        <ListRow
          title="Remove photo"
          icon="trash-outline"
          hasChevron={false}
          isDestructive
          onPress={() => applyChange(otherPhotos)}
        />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: {alignSelf: 'center'},
});
