import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_PHOTO_SIDE_PX, PHOTO_JPEG_QUALITY } from '../core/photos';
import CodedError from '../utils/CodedError';

export const gallery = {
  /** Resolves with a `{ sourceUri, width, height }` per image, or none if the user cancels. */
  async pickImages(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_PHOTO_SIDE_PX,
      maxHeight: MAX_PHOTO_SIDE_PX,
      // A quality below 1 forces re-encoding, which turns HEIC into JPEG.
      quality: PHOTO_JPEG_QUALITY,
    });
    if (errorCode) {
      throw new CodedError(
        'gallery_failed',
        `The picker got errorCode=${errorCode}: ${errorMessage}`,
      );
    }
    return assets.map(({ uri, width, height }) => ({
      sourceUri: uri,
      width,
      height,
    }));
  },
};
