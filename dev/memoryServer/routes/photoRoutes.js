import { getVisibleWorkOrder } from '../access';
import HttpError from '../HttpError';
import { checkUploadFields } from '../validation';
import { commitMutation } from './writeRoutes';

// The in-memory server does not decode images.
const PHOTO_SIZE = { width: 2048, height: 1536 };

function getPhotoFile({ data, user, params }) {
  const workOrder = data.workOrders.find(({ photos }) =>
    photos.some(photo => photo.id === params.record_id),
  );
  getVisibleWorkOrder({ data, user }, workOrder?.id);
  const file = data.photoFiles[params.record_id];
  if (!file) {
    throw new HttpError(404, 'not_found');
  }
  return new Response(file);
}

export const photoRoutes = {
  'POST /photos': async context => {
    const { file, workOrderId, ...fields } = Object.fromEntries(
      await context.request.formData(),
    );
    checkUploadFields({ ...fields, workOrderId });
    const storageKey = `${workOrderId}/${fields.id}.jpg`;
    context.data.photoFiles[fields.id] ??= file;
    const receipt = commitMutation(context, {
      type: 'photo.create',
      workOrderId,
      recordId: fields.id,
      payload: {
        ...fields,
        ...PHOTO_SIZE,
        workOrderId,
        storageKey,
        isInherited: false,
      },
    });
    return Response.json({ ...receipt, storageKey }, { status: 201 });
  },
  'GET /photos/{record_id}/content': getPhotoFile,
  'GET /photos/{record_id}/thumbnail': getPhotoFile,
};
