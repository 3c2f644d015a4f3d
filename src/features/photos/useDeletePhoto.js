import { getErrorMessage } from '../../core/errorMessages';
import { canDeleteRecord } from '../../core/workOrders';
import useAction from '../../hooks/useAction';
import useConfirmation from '../../hooks/useConfirmation';
import useSession from '../../hooks/useSession';
import useUser from '../../hooks/useUser';
import useWorkOrder from '../../hooks/useWorkOrder';
import { showErrorToast } from '../../utils/toasts';

function describeDeletion(photo, plan) {
  const subject = photo.caption ? `“${photo.caption}”` : 'It';
  const source =
    photo.id === plan?.backgroundPhotoId
      ? 'this order and from the plan’s background'
      : 'this order';
  return `${subject} will be removed from ${source}. This cannot be undone.`;
}

/** Returns a handler that confirms and deletes `photo`. */
const useDeletePhoto = (workOrderId, photo) => {
  const { photos } = useSession();
  const { plan } = useWorkOrder(workOrderId, ['plan']);
  const user = useUser();
  const requestConfirmation = useConfirmation();

  const [deletePhoto] = useAction(async () => {
    if (!canDeleteRecord(photo, user)) {
      showErrorToast(getErrorMessage({ code: 'not_record_owner' }));
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: describeDeletion(photo, plan),
      confirmLabel: 'Delete photo',
      isDestructive: true,
    });
    if (isConfirmed) {
      await photos.deletePhoto({ workOrderId, photoId: photo.id });
    }
  });
  return deletePhoto;
};

export default useDeletePhoto;
