import { screen, waitFor } from '@testing-library/react-native';
import { MAX_PHOTO_COUNT } from '../../../src/core/limits';
import CodedError from '../../../src/utils/CodedError';
import { buildPhoto, buildWorkOrder } from '../../support/factories';
import { takePhoto } from '../../support/photoSteps';
import {
  enterText,
  IMAGE,
  openWorkOrder,
  pressButton,
  renderWorkOrder,
} from '../../support/renderApp';

function renderPhotos(photoCount = 0) {
  const photos = Array.from({ length: photoCount }, () => buildPhoto());
  return renderWorkOrder(buildWorkOrder({ photos }), 'Photos');
}

test('sends a photo from the camera with its caption', async () => {
  const workOrder = buildWorkOrder();
  const { server } = await renderWorkOrder(workOrder, 'Photos');

  await takePhoto(' Gap under the door ');

  await waitFor(() =>
    expect(server.getWorkOrder(workOrder.id).photos).toMatchObject([
      { caption: 'Gap under the door' },
    ]),
  );
});

test('keeps the photo when the app ends before the caption is done', async () => {
  const workOrder = buildWorkOrder();
  const { restartApp, setConditions } = await renderWorkOrder(
    workOrder,
    'Photos',
  );
  await setConditions({ isOffline: true });
  await pressButton('Take photo');
  await pressButton('Shutter');

  await restartApp();
  await openWorkOrder(workOrder, 'Photos');

  expect(screen.getByLabelText('Photo 1 · Queued')).toBeOnTheScreen();
});

test('keeps a caption of 201 characters open with the limit', async () => {
  await renderPhotos();

  await takePhoto('a'.repeat(201));

  expect(screen.getByText('Shorten this to 200 characters.')).toBeOnTheScreen();
});

test('asks before it discards a typed caption', async () => {
  await renderPhotos();
  await pressButton('Gallery');
  await enterText('Caption', 'Droppings');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('returns to the camera on Take another', async () => {
  await renderPhotos();
  await pressButton('Take photo');
  await pressButton('Shutter');

  await pressButton('Take another');

  expect(screen.getByLabelText('Camera preview')).toBeOnTheScreen();
});

test('releases the camera in the background', async () => {
  const { setConditions } = await renderPhotos();
  await pressButton('Take photo');

  await setConditions({ isInBackground: true });

  expect(screen.queryByLabelText('Camera preview')).toBeNull();
});

test('switches the flash from automatic to on', async () => {
  await renderPhotos();
  await pressButton('Take photo');

  await pressButton('Flash: automatic');

  expect(screen.getByLabelText('Flash: on')).toBeOnTheScreen();
});

test('offers the gallery when the camera is denied', async () => {
  const { setConditions } = await renderPhotos();
  await setConditions({ isCameraDenied: true });
  await pressButton('Take photo');

  await pressButton('Choose from gallery');
  await pressButton('Done');

  expect(screen.getByText('1 of 30 photos')).toBeOnTheScreen();
});

test('starts the camera once it is allowed in the settings', async () => {
  const { setConditions } = await renderPhotos();
  await setConditions({ isCameraDenied: true });
  await pressButton('Take photo');

  await pressButton('Open settings');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
});

test('says that a photo is not saved when storage is full', async () => {
  const { setConditions } = await renderPhotos();
  await setConditions({ isStorageFull: true });
  await pressButton('Take photo');

  await pressButton('Shutter');

  expect(await screen.findByText(/^Not saved\./)).toBeOnTheScreen();
});

test('lets the gallery select as many photos as the order has room for', async () => {
  const { services } = await renderPhotos(4);
  const pickImages = jest.spyOn(services.gallery, 'pickImages');

  await pressButton('Gallery');

  expect(pickImages).toHaveBeenCalledWith(MAX_PHOTO_COUNT - 4);
});

test('adds several photos from the gallery at once', async () => {
  const { services } = await renderPhotos(MAX_PHOTO_COUNT - 3);
  jest
    .spyOn(services.gallery, 'pickImages')
    .mockResolvedValue([IMAGE, IMAGE, IMAGE]);

  await pressButton('Gallery');

  expect(screen.getByText('30 of 30 photos')).toBeOnTheScreen();
});

test('refuses a selection that exceeds the limit', async () => {
  const { services } = await renderPhotos(MAX_PHOTO_COUNT - 1);
  jest.spyOn(services.gallery, 'pickImages').mockResolvedValue([IMAGE, IMAGE]);

  await pressButton('Gallery');

  expect(
    await screen.findByText(/^An order can have 30 photos/),
  ).toBeOnTheScreen();
  expect(screen.getByText('29 of 30 photos')).toBeOnTheScreen();
});

test('explains the limit instead of offering a 31st photo', async () => {
  await renderPhotos(MAX_PHOTO_COUNT);

  expect(screen.getByText(/^An order can have 30 photos/)).toBeOnTheScreen();
  expect(screen.queryByText('Take photo')).toBeNull();
});

test('adds nothing when the gallery is cancelled', async () => {
  const { services } = await renderPhotos();
  jest.spyOn(services.gallery, 'pickImages').mockResolvedValue([]);

  await pressButton('Gallery');

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('says when the gallery cannot open a photo', async () => {
  const { services } = await renderPhotos();
  jest
    .spyOn(services.gallery, 'pickImages')
    .mockRejectedValue(new CodedError('gallery_failed'));

  await pressButton('Gallery');

  expect(
    await screen.findByText(/^This photo could not be opened/),
  ).toBeOnTheScreen();
});
