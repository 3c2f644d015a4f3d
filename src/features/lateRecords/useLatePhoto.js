import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { getLatePhotoPath } from '../../api/lateRecordsApi';
import useSession from '../../hooks/useSession';
import { selectPhotoUri } from '../../store/photoSelectors';

/**
 * Downloads the photo of a late field record. `uri` is null until a variant is on the phone.
 *
 * @param {'content' | 'thumbnail'} variant
 */
const useLatePhoto = (workOrderId, entry, variant) => {
  const { photos } = useSession();
  const photoId = entry.payload.id;
  const uri = useSelector(state => selectPhotoUri(state, photoId, variant));
  const { isError, refetch } = useQuery({
    queryKey: ['latePhoto', entry.id, variant],
    queryFn: async () => {
      await photos.downloadPhoto(
        photoId,
        variant,
        getLatePhotoPath(workOrderId, entry.id),
      );
      return null;
    },
  });

  return { uri, hasFailed: isError, retryDownload: refetch };
};

export default useLatePhoto;
