import { MAX_UPLOAD_ATTEMPT_COUNT } from '../../src/controllers/sync/uploader';
import { selectUnsentCount } from '../../src/store/outboxSelectors';
import {
  selectPhotoUri,
  selectUploadState,
} from '../../src/store/photoSelectors';
import { buildWorkOrder, PHOTO_URI } from '../support/factories';
import {
  isUpload,
  recordRequests,
  waitUnlessAborted,
} from '../support/networkFaults';
import { openSyncPhone, repeatTask } from '../support/syncPhone';

test('head-of-line blocking: a photo without its file fails, and the rest syncs', async () => {
  const phone = await openSyncPhone();
  const missingId = await phone.addPhoto();
  await phone.addPhoto();
  await phone.addReadings(1);
  await phone.services.files.deleteFile(
    phone.session.photos.getPhotoPath(missingId),
  );

  await phone.runSync();

  expect(
    selectUploadState(phone.getState(), phone.workOrder.id, missingId),
  ).toBe('failed');
  expect(phone.getEntryStates()).toEqual(['failed']);
});

test('absolute file path: a queued photo displays and uploads after its directory moves', async () => {
  const phone = await openSyncPhone();
  const { files, http } = phone.services;
  files.getUri = path => `file:///old/${path}`;
  const photoId = await phone.addPhoto();
  const { uploadFile } = http;
  http.uploadFile = jest.fn(upload =>
    uploadFile({ ...upload, fileUri: PHOTO_URI }),
  );

  files.getUri = path => `file:///new/${path}`;
  await phone.restartApp();
  await phone.runSync();

  const fileUri = selectPhotoUri(phone.getState(), photoId, 'content');
  expect(fileUri).toMatch('file:///new/');
  expect(http.uploadFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileUri }),
  );
});

test('false success: 1 failed upload of 5 keeps the order open and the work unsent', async () => {
  const phone = await openSyncPhone();
  const failingId = await phone.addPhoto();
  await repeatTask(4, () => phone.addPhoto());
  await phone.completeOrder();
  const { uploadFile } = phone.services.http;
  phone.services.http.uploadFile = async upload =>
    upload.fields.id === failingId
      ? { status: 502, text: 'Bad gateway' }
      : uploadFile(upload);

  await repeatTask(MAX_UPLOAD_ATTEMPT_COUNT + 1, () => phone.runSync());

  expect(phone.getServerOrder().status).toBe('in_progress');
  expect(phone.getEntryStates()).toEqual(['failed', 'pending']);
  expect(selectUnsentCount(phone.getState())).toBe(2);
});

test('no retry progress: 30 photos of 1 MB at 256 kbit/s with outages are each sent once', async () => {
  const uploadDurationS = 32;
  const phone = await openSyncPhone({ workOrders: [buildWorkOrder()] });
  await repeatTask(30, () => phone.addPhoto());
  const uploads = recordRequests(phone.server, isUpload);
  const { uploadFile } = phone.services.http;
  phone.services.http.uploadFile = async upload => {
    await repeatTask(uploadDurationS, async second => {
      await waitUnlessAborted(1000, upload.signal);
      upload.onProgress(second / uploadDurationS);
    });
    const response = await uploadFile(upload);
    phone.simulator.setState({ isOffline: uploads.length % 10 === 0 });
    return response;
  };

  await repeatTask(4, () => {
    phone.simulator.setState({ isOffline: false });
    return phone.runSyncWhileTimePasses();
  });

  expect(uploads).toHaveLength(30);
  expect(phone.getServerOrder().photos).toHaveLength(30);
});
