import {useState} from 'react';
import {MutationDialog} from '../../components';
import PhotoGrid from './PhotoGrid';

export default function RemovePhotoDialog({photos, ...dialogProps}) {
  const [selectedId, setSelectedId] = useState(null);
  const hasOnePhoto = photos.length === 1;
  const photoId = hasOnePhoto ? photos[0].id : selectedId;

  return (
    <MutationDialog
      isDestructive
      icon="image"
      title={hasOnePhoto ? 'Remove this photo?' : 'Remove which photo?'}
      message={
        hasOnePhoto
          ? "It's deleted for good. We'll ask them to add another."
          : "It's deleted for good, and we'll let them know."
      }
      confirmLabel="Remove"
      isConfirmDisabled={!photoId}
      successMessage="Photo removed"
      variables={{resolution: 'photo_removed', photoId}}
      {...dialogProps}>
      <PhotoGrid
        photos={photos}
        selectedId={photoId}
        onSelect={setSelectedId}
      />
    </MutationDialog>
  );
}
