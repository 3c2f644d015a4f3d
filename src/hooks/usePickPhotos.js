import { countRemainingPhotos } from '../core/photos';
import useAction from './useAction';
import useServices from './useServices';
import useSession from './useSession';
import useWorkOrder from './useWorkOrder';

/**
 * Calls `onAdded(photoIds)` unless the user cancels.
 *
 * @returns {[Function, boolean]} A handler that adds photos from the gallery, and whether it is running.
 */
const usePickPhotos = ({ workOrderId, canPickSeveral, onAdded }) => {
  const { gallery } = useServices();
  const { addPhotos } = useSession().photos;
  const { photos } = useWorkOrder(workOrderId, ['photos']);

  return useAction(async () => {
    const images = await gallery.pickImages(
      canPickSeveral ? countRemainingPhotos(photos) : 1,
    );
    if (images.length > 0) {
      onAdded(await addPhotos(workOrderId, images));
    }
  });
};

export default usePickPhotos;
