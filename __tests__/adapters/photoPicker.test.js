import ImageCropPicker from 'react-native-image-crop-picker';

import {photoPicker} from '../../src/adapters/photoPicker';

jest.mock('react-native-image-crop-picker', () => ({
  clean: jest.fn(),
  cleanSingle: jest.fn(),
  openPicker: jest.fn(),
}));

function rejectPicker(code) {
  ImageCropPicker.openPicker.mockRejectedValue(
    Object.assign(new Error(code), {code}),
  );
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['profile', 1080, 1080],
  ['cover', 1600, 900],
])('crops a %s photo to %i by %i pixels', async (purpose, width, height) => {
  ImageCropPicker.openPicker.mockResolvedValue({path: '/cache/a.jpg'});

  await photoPicker.pickPhoto(purpose);

  expect(ImageCropPicker.openPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({cropping: true, width, height}),
  );
});

test.each(['/cache/a.jpg', 'file:///cache/a.jpg'])(
  'returns an uploadable file for the path %s',
  async path => {
    ImageCropPicker.openPicker.mockResolvedValue({path, mime: 'image/jpeg'});

    expect(await photoPicker.pickPhoto('profile')).toEqual({
      status: 'picked',
      uri: 'file:///cache/a.jpg',
      file: {uri: 'file:///cache/a.jpg', type: 'image/jpeg', name: 'photo.jpg'},
    });
  },
);

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('maps %s to the status %s', async (code, status) => {
  rejectPicker(code);

  expect(await photoPicker.pickPhoto('profile')).toEqual({status});
});

test('rejects when the image is unreadable', async () => {
  rejectPicker('E_NO_IMAGE_DATA_FOUND');

  await expect(photoPicker.pickPhoto('profile')).rejects.toThrow(
    'E_NO_IMAGE_DATA_FOUND',
  );
});

test('deletes the cropped copy of a picked photo', async () => {
  ImageCropPicker.openPicker.mockResolvedValue({path: '/pictures/a.jpg'});
  await photoPicker.pickPhoto('profile');

  await photoPicker.deletePhotoCopies();

  expect(ImageCropPicker.cleanSingle).toHaveBeenCalledWith(
    'file:///pictures/a.jpg',
  );
});

test('makes no call that requests a permission when no photo was picked', async () => {
  await photoPicker.deletePhotoCopies();

  expect(ImageCropPicker.clean).not.toHaveBeenCalled();
});
