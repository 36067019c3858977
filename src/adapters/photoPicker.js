import AsyncStorage from '@react-native-async-storage/async-storage';
import ImageCropPicker from 'react-native-image-crop-picker';

import {PHOTO_SIZES} from '../config/photoSizes';
import {colors} from '../theme';

const CROPPED_URIS_KEY = 'wellmet.croppedPhotoUris';
const STATUS_BY_ERROR_CODE = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_LIBRARY_PERMISSION: 'denied',
};

/** iOS returns a bare path and Android a file URI. */
function convertToFileUri(path) {
  return path.startsWith('file://') ? path : `file://${path}`;
}

async function readCroppedUris() {
  return JSON.parse(await AsyncStorage.getItem(CROPPED_URIS_KEY)) ?? [];
}

async function recordCroppedUri(uri) {
  const uris = [...(await readCroppedUris()), uri];
  await AsyncStorage.setItem(CROPPED_URIS_KEY, JSON.stringify(uris));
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
    await recordCroppedUri(uri);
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

/** Deletes the library's copies of every picked photo. */
async function deletePhotoCopies() {
  const uris = await readCroppedUris();
  // Before Android 11 these calls request the storage permission, which picking has granted.
  if (uris.length === 0) {
    return;
  }
  // On Android clean() misses the cropped files. Each call rejects if its file is gone.
  await Promise.allSettled([
    ...uris.map(uri => ImageCropPicker.cleanSingle(uri)),
    ImageCropPicker.clean(),
  ]);
  await AsyncStorage.removeItem(CROPPED_URIS_KEY);
}

export const photoPicker = {pickPhoto, deletePhotoCopies};
