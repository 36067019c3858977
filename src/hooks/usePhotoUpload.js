import {useIsMutating, useMutation} from '@tanstack/react-query';
import {useAdapters} from '../context/AdaptersContext';
import {uploadPhoto} from '../services/photosApi';
import {getErrorMessage} from '../utils/errorMessages';
import {commonMessages} from '../utils/errorMessages/commonMessages';

const UPLOAD_KEY = ['photoUpload'];

/**
 * Pick a photo and upload it.
 *
 * @param {'profile' | 'cover'} purpose
 * @param {(photo: {id: string, uri: string}) => void} onUploaded `uri` is the local file
 */
export function usePhotoUpload(purpose, onUploaded) {
  const {photoPicker} = useAdapters();

  const upload = useMutation({
    mutationKey: UPLOAD_KEY,
    mutationFn: ({file}) => uploadPhoto({file, purpose}),
    onSuccess: ({id}, {uri}) => onUploaded({id, uri}),
  });
  const selection = useMutation({
    mutationFn: () => photoPicker.pickPhoto(purpose),
    onSuccess: result => {
      if (result.status === 'picked') {
        upload.mutate(result);
      }
    },
  });
  const uploadMessage = upload.error && getErrorMessage(upload.error);

  return {
    addPhoto: () => selection.mutate(),
    retryUpload: () => upload.mutate(upload.variables),
    canRetry: upload.isError,
    errorMessage: selection.isError
      ? commonMessages.invalid_photo
      : uploadMessage,
    isBusy: selection.isPending || upload.isPending,
    isPermissionDenied: selection.data?.status === 'denied',
    uploadingUri: upload.isPending ? upload.variables.uri : null,
  };
}

export function useIsUploadingPhoto() {
  return useIsMutating({mutationKey: UPLOAD_KEY}) > 0;
}
