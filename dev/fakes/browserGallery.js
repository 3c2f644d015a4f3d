import { calculatePhotoSize, PHOTO_JPEG_QUALITY } from '../../src/core/photos';
import CodedError from '../../src/utils/CodedError';

function chooseFiles(maxCount) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = maxCount > 1;
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function resizeImage(file) {
  const bitmap = await createImageBitmap(file).catch(error => {
    throw new CodedError('gallery_failed', `${file.name}: ${error.message}`);
  });
  const size = calculatePhotoSize(bitmap);
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, size.width, size.height);
  return {
    sourceUri: canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY),
    ...size,
  };
}

/** The browser's file chooser in place of the phone's gallery. */
export const browserGallery = {
  async pickImages(maxCount) {
    return Promise.all((await chooseFiles(maxCount)).map(resizeImage));
  },
};
