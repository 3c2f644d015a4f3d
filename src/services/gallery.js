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
      // On iOS a quality below 1 forces re-encoding, which turns HEIC into JPEG.
      quality: PHOTO_JPEG_QUALITY,
    });
    if (errorCode) {
      throw new CodedError(
        'gallery_failed',
        `The picker got errorCode=${errorCode}: ${errorMessage}`,
      );
    }
    // The picker returns an image that it could not load, such as one in iCloud, without a size.
    if (!assets.every(asset => asset.width > 0)) {
      throw new CodedError('gallery_failed', 'A picked image has no width');
    }
    return assets.map(({ uri, width, height }) => ({
      sourceUri: uri,
      width,
      height,
    }));
  },
};
