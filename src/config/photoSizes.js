/** The pixel size that a photo is cropped to before upload, by its purpose. */
export const PHOTO_SIZES = {
  profile: {width: 1080, height: 1080},
  cover: {width: 1600, height: 900},
};
