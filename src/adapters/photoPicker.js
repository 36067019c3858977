import ImageCropPicker from 'react-native-image-crop-picker';

import {PHOTO_SIZES} from '../config/photoSizes';
import {colors} from '../theme';

const STATUS_BY_ERROR_CODE = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_LIBRARY_PERMISSION: 'denied',
};

/** iOS returns a bare path and Android a file URI. */
function convertToFileUri(path) {
  return path.startsWith('file://') ? path : `file://${path}`;
}

/**
 * Opens the photo library, then the cropper.
 *
 * @param {'profile' | 'cover'} purpose
 * @returns {Promise<{status: 'picked', uri: string, file: object} | {status: 'cancelled' | 'denied'}>}
 *   `file` is a FormData value.
 */
async function pickPhoto(purpose) {
  try {
    const image = await ImageCropPicker.openPicker({
      ...PHOTO_SIZES[purpose],
      mediaType: 'photo',
      cropping: true,
      forceJpg: true,
      compressImageQuality: 0.9,
      cropperToolbarTitle: 'Move and scale',
      cropperActiveWidgetColor: colors.accent,
      cropperToolbarWidgetColor: colors.text,
    });
    const uri = convertToFileUri(image.path);
    const file = {uri, type: image.mime, name: 'photo.jpg'};
    return {status: 'picked', uri, file};
  } catch (error) {
    const status = STATUS_BY_ERROR_CODE[error.code];
    if (status === undefined) {
      throw error;
    }
    return {status};
  }
}

export const photoPicker = {pickPhoto};
