import { waitFor } from '@testing-library/react-native';
import { MAX_UPLOAD_ATTEMPT_COUNT } from '../../../src/controllers/sync/uploader';
import { selectHasPhotoFile } from '../../../src/store/photoSelectors';
import { buildPhoto, buildPlan, buildWorkOrder } from '../../support/factories';
import {
  delayResponse,
  isPull,
  isUpload,
  loseRequest,
  respondWithError,
  waitUnlessAborted,
} from '../../support/networkFaults';
import { openSyncPhone, repeatTask } from '../../support/syncPhone';

test.each([
  [MAX_UPLOAD_ATTEMPT_COUNT - 1, 'pending'],
  [MAX_UPLOAD_ATTEMPT_COUNT, 'failed'],
])(
  'after %i failed tries a photo is %s',
  async (failureCount, expectedState) => {
    const phone = await openSyncPhone();
    await phone.addPhoto();

    await repeatTask(failureCount, () =>
      phone.runFaultySync(isUpload, respondWithError(503)),
    );

    expect(phone.getEntryStates()).toEqual([expectedState]);
  },
);

test('a connection that drops during each upload uses none of the tries', async () => {
  const phone = await openSyncPhone();
  await phone.addPhoto();

  await repeatTask(MAX_UPLOAD_ATTEMPT_COUNT, () =>
    phone.runFaultySync(request => !isPull(request), loseRequest),
  );

  expect(phone.getEntryStates()).toEqual(['pending']);
});

test('a busy server uses none of the tries', async () => {
  const phone = await openSyncPhone();
  await phone.addPhoto();

  await repeatTask(MAX_UPLOAD_ATTEMPT_COUNT, () =>
    phone.runFaultySync(isUpload, respondWithError(429, 'server_busy')),
  );

  expect(phone.getEntryStates()).toEqual(['pending']);
});

test('uploads while the server fails every pull', async () => {
  const phone = await openSyncPhone();
  await phone.addPhoto();

  await phone.runFaultySync(isPull, respondWithError(500));

  expect(phone.getEntryStates()).toEqual(['acknowledged']);
});

test.each([
  [9000, null],
  [11000, 'timeout'],
])(
  'an upload without progress for %i ms ends with errorCode=%s',
  async (durationMs, expectedCode) => {
    const phone = await openSyncPhone();
    await phone.addPhoto();
    const { uploadFile } = phone.services.http;
    phone.services.http.uploadFile = async upload => {
      await waitUnlessAborted(durationMs, upload.signal);
      return uploadFile(upload);
    };

    await phone.runSyncWhileTimePasses();

    expect(phone.getState().sync.errorCode).toBe(expectedCode);
  },
);

test.each([
  [55000, null],
  [65000, 'timeout'],
])(
  'a response %i ms after the last byte ends with errorCode=%s',
  async (durationMs, expectedCode) => {
    const phone = await openSyncPhone();
    await phone.addPhoto();

    await phone.runFaultySync(isUpload, delayResponse(durationMs));

    expect(phone.getState().sync.errorCode).toBe(expectedCode);
  },
);

test('deleting an unsent photo replaces its upload with a delete', async () => {
  const phone = await openSyncPhone();
  const photoId = await phone.addPhoto();

  await phone.session.photos.deletePhoto({
    workOrderId: phone.workOrder.id,
    photoId,
  });

  expect(phone.getEntries()).toMatchObject([
    { mutation: { type: 'photo.delete', recordId: photoId } },
  ]);
});

test('keeps thumbnails and the plan background for offline use', async () => {
  const [photo, background] = [buildPhoto(), buildPhoto()];
  const file = new Blob(['photo'], { type: 'image/jpeg' });
  const plan = buildPlan({ backgroundPhotoId: background.id });
  const phone = await openSyncPhone({
    workOrders: [buildWorkOrder({ photos: [photo, background], plan })],
    photoFiles: { [photo.id]: file, [background.id]: file },
  });
  await waitFor(() =>
    expect(Object.keys(phone.getState().localData.photoUris)).toHaveLength(2),
  );

  phone.simulator.setState({ isOffline: true });
  await phone.restartApp();

  expect(selectHasPhotoFile(phone.getState(), photo.id, 'thumbnail')).toBe(
    true,
  );
  expect(selectHasPhotoFile(phone.getState(), background.id, 'content')).toBe(
    true,
  );
});
