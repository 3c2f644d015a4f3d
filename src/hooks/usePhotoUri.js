import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectHasPhotoFile, selectPhotoUri } from '../store/photoSelectors';
import useSession from './useSession';

/**
 * Returns the URI of the best file of a photo that is on the phone, or null, and downloads
 * `variant` if it is missing.
 *
 * @param {'content' | 'thumbnail'} variant
 */
const usePhotoUri = (photoId, variant) => {
  const { photos } = useSession();
  // Changes with each pull while the file is missing, which retries a failed download.
  const downloadKey = useSelector(state =>
    selectHasPhotoFile(state, photoId, variant)
      ? null
      : state.serverData.lastPulledAt,
  );

  useEffect(() => {
    if (downloadKey) {
      Promise.allSettled([photos.downloadPhoto(photoId, variant)]);
    }
  }, [photos, photoId, variant, downloadKey]);

  return useSelector(state => selectPhotoUri(state, photoId, variant));
};

export default usePhotoUri;
