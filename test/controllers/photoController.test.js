import {
  buildPhoto,
  buildWorkOrder,
  COORDINATOR,
  PHOTO_URI,
} from '../support/factories';
import { openTestSession } from '../support/testPhone';

async function openSessionWithQueuedPhoto() {
  const workOrder = buildWorkOrder();
  const phone = await openTestSession({ workOrders: [workOrder] });
  const { photos } = phone.session;
  const photoId = await photos.addPhoto({
    workOrderId: workOrder.id,
    sourceUri: PHOTO_URI,
  });
  return {
    ...phone,
    workOrderId: workOrder.id,
    photoId,
    path: photos.getPhotoPath(photoId),
  };
}

test('does not upload a photo that was deleted while queued', async () => {
  const { session, server, workOrderId, photoId } =
    await openSessionWithQueuedPhoto();

  await session.photos.deletePhoto({ workOrderId, photoId });
  await session.sync.requestSync();

  expect(server.data.mutationLog.map(entry => entry.type)).toEqual([
    'photo.delete',
  ]);
});

test('does not upload a deleted photo whose entry storage failed to remove', async () => {
  const { session, server, services, restartSession, workOrderId, photoId } =
    await openSessionWithQueuedPhoto();
  jest
    .spyOn(services.storage, 'removeMany')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await session.photos.deletePhoto({ workOrderId, photoId });

  const restartedSession = await restartSession();
  await restartedSession.sync.requestSync();

  expect(server.data.mutationLog.map(entry => entry.type)).toEqual([
    'photo.delete',
  ]);
});

test('removes the file of a deleted photo at the next start', async () => {
  const { session, services, restartSession, workOrderId, photoId, path } =
    await openSessionWithQueuedPhoto();
  await session.photos.deletePhoto({ workOrderId, photoId });

  await restartSession();

  expect(await services.files.hasFile(path)).toBe(false);
});

test('keeps the file of an unsent photo when downloaded files are deleted', async () => {
  const { session, services, path } = await openSessionWithQueuedPhoto();

  await session.photos.deleteDownloadedFiles();

  expect(await services.files.hasFile(path)).toBe(true);
});

test('gives the server the caption of a photo whose work order was reassigned', async () => {
  const { session, server, workOrderId, photoId } =
    await openSessionWithQueuedPhoto();
  await session.edits.saveEdit({
    type: 'photo.update',
    workOrderId,
    recordId: photoId,
    values: { caption: 'Intake pit' },
  });
  server.updateWorkOrder(workOrderId, { assigneeId: COORDINATOR.id });

  await session.sync.requestSync();

  expect(server.data.mutationLog.map(entry => entry.type)).toEqual([
    'photo.create',
    'photo.update',
  ]);
});

test('downloads a file once when it is requested twice at the same time', async () => {
  const photos = [buildPhoto()];
  const [{ id }] = photos;
  const { session, services } = await openTestSession({
    workOrders: [buildWorkOrder({ status: 'completed', photos })],
    photoFiles: { [id]: new Blob(['jpeg']) },
  });
  const downloadFile = jest.spyOn(services.files, 'downloadFile');

  await Promise.all([
    session.photos.downloadPhoto(id, 'content'),
    session.photos.downloadPhoto(id, 'content'),
  ]);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});
