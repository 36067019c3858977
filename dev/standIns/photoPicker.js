import {PHOTO_SIZES} from '../../src/config/photoSizes';
import {isPermissionDenied} from './permissions';

function chooseImageFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function cropToCenter(imageFile, {width, height}) {
  const bitmap = await createImageBitmap(imageFile);
  const scale = Math.max(width / bitmap.width, height / bitmap.height);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.translate(width / 2, height / 2);
  context.scale(scale, scale);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.9});
  return new File([blob], 'photo.jpg', {type: blob.type});
}

async function pickPhoto(purpose) {
  if (isPermissionDenied('photos')) {
    return {status: 'denied'};
  }
  const imageFile = await chooseImageFile();
  if (!imageFile) {
    return {status: 'cancelled'};
  }
  const file = await cropToCenter(imageFile, PHOTO_SIZES[purpose]);
  return {status: 'picked', uri: URL.createObjectURL(file), file};
}

export const photoPicker = {pickPhoto, deletePhotoCopies: async () => {}};
