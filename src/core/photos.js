import { MAX_PHOTO_COUNT } from './limits';

/** A photo is resized to this before it is queued, so that it uploads on a weak signal. */
export const MAX_PHOTO_SIDE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;

/** Leaves out a plan background that was copied from an earlier visit. */
export function listVisitPhotos(photos) {
  return photos.filter(photo => !photo.isInherited);
}

export function countRemainingPhotos(photos) {
  return Math.max(0, MAX_PHOTO_COUNT - listVisitPhotos(photos).length);
}

/** Returns the size of an image once it fits MAX_PHOTO_SIDE_PX. It is never enlarged. */
export function calculatePhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
