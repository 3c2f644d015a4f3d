import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import {
  buildPhoto,
  buildPlan,
  buildWorkOrder,
  COORDINATOR,
} from '../../support/factories';
import { failUploads, takePhoto } from '../../support/photoSteps';
import {
  advanceTime,
  enterText,
  pressButton,
  renderWorkOrder,
} from '../../support/renderApp';

const DOUBLE_SIZE_STYLE = {
  transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 2 }],
};

async function renderPhotos(photos, overrides) {
  const workOrder = buildWorkOrder({ photos, ...overrides });
  const photoFiles = Object.fromEntries(
    photos.map(({ id }) => [id, new Blob(['jpeg'])]),
  );
  const app = await renderWorkOrder(workOrder, 'Photos', { photoFiles });
  return {
    ...app,
    getServerPhotos: () => app.server.getWorkOrder(workOrder.id).photos,
  };
}

async function longPressFirstPhoto() {
  fireEvent(screen.getByLabelText(/^Photo 1/), 'longPress');
  await advanceTime(0);
}

describe('grid', () => {
  test('leaves out a photo that was inherited from an earlier visit', async () => {
    await renderPhotos([buildPhoto({ isInherited: true })]);

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test('shows a photo as uploading while its request is open', async () => {
    const { services } = await renderPhotos([]);
    jest
      .spyOn(services.http, 'uploadFile')
      .mockReturnValue(new Promise(() => {}));

    await takePhoto();

    expect(await screen.findByText('Uploading')).toBeOnTheScreen();
  });

  test('shows a photo as failed, with the reason, after five tries', async () => {
    const { services } = await renderPhotos([]);
    const uploadFile = failUploads(services);

    await takePhoto();
    await advanceTime(POLL_INTERVAL_MS);

    expect(uploadFile).toHaveBeenCalledTimes(5);
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText(/cannot store photos right now/)).toBeOnTheScreen();
  });

  test('uploads a failed photo on Retry', async () => {
    const { services } = await renderPhotos([]);
    const uploadFile = failUploads(services);
    await takePhoto();
    await advanceTime(POLL_INTERVAL_MS);
    uploadFile.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  test('deletes a photo after a long press and a confirmation', async () => {
    const { getServerPhotos } = await renderPhotos([buildPhoto()]);

    await longPressFirstPhoto();
    await pressButton('Delete photo');

    await waitFor(() => expect(getServerPhotos()).toEqual([]));
  });

  test('closes the confirmation when the order is reassigned', async () => {
    const { server } = await renderPhotos([buildPhoto()]);
    await longPressFirstPhoto();

    server.updateWorkOrder(server.data.workOrders[0].id, {
      assigneeId: COORDINATOR.id,
    });
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText('Delete this photo?')).not.toBeOnTheScreen();
  });

  test('warns before it deletes the background of the plan', async () => {
    const photo = buildPhoto();
    await renderPhotos([photo], {
      plan: buildPlan({ backgroundPhotoId: photo.id }),
    });

    await longPressFirstPhoto();

    expect(screen.getByText(/the plan’s background/)).toBeOnTheScreen();
  });

  test('explains why the photo of another person cannot be deleted', async () => {
    await renderPhotos([buildPhoto({ createdBy: COORDINATOR.id })]);

    await longPressFirstPhoto();

    expect(
      await screen.findByText(/^Only the person who added this/),
    ).toBeOnTheScreen();
  });

  test('offers no camera on a completed order', async () => {
    const { server } = await renderPhotos([buildPhoto()]);

    server.updateWorkOrder(server.data.workOrders[0].id, {
      status: 'completed',
    });
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText('Take photo')).toBeNull();
  });
});

describe('viewer', () => {
  test('steps from the newest photo to the one before it', async () => {
    await renderPhotos([
      buildPhoto({ caption: 'Older', takenAt: '2027-01-08T07:00:00Z' }),
      buildPhoto({ caption: 'Newer', takenAt: '2027-01-08T08:00:00Z' }),
    ]);
    await pressButton(/Newer/);

    await pressButton('Next photo');

    expect(screen.getByText('Older')).toBeOnTheScreen();
  });

  test('zooms with the button', async () => {
    await renderPhotos([buildPhoto()]);
    await pressButton(/^Photo 1/);

    await pressButton('Zoom in');

    await waitFor(() =>
      expect(screen.getByTestId('photo-zoom')).toHaveAnimatedStyle(
        DOUBLE_SIZE_STYLE,
      ),
    );
  });

  test('zooms with a pinch', async () => {
    await renderPhotos([buildPhoto()]);
    await pressButton(/^Photo 1/);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('photo-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
      ]),
    );

    await waitFor(() =>
      expect(screen.getByTestId('photo-zoom')).toHaveAnimatedStyle(
        DOUBLE_SIZE_STYLE,
      ),
    );
  });

  test('shows the thumbnail with a notice while offline', async () => {
    const { setConditions } = await renderPhotos([buildPhoto()]);
    await setConditions({ isOffline: true });

    await pressButton(/^Photo 1/);

    expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
    expect(
      screen.getByText('The full photo needs a connection.'),
    ).toBeOnTheScreen();
  });

  test('loads the full photo when the signal returns', async () => {
    const { setConditions } = await renderPhotos([buildPhoto()]);
    await setConditions({ isOffline: true });
    await pressButton(/^Photo 1/);
    await advanceTime(1000);

    await setConditions({ isOffline: false });

    await waitFor(() => expect(screen.queryByText(/full photo/)).toBeNull());
  });

  test('sends an edited caption', async () => {
    const { getServerPhotos } = await renderPhotos([
      buildPhoto({ caption: 'Door' }),
    ]);
    await pressButton(/^Photo 1/);

    await pressButton('Edit caption');
    await enterText('Caption', 'North door');
    await pressButton('Done');

    await waitFor(() =>
      expect(getServerPhotos()[0].caption).toBe('North door'),
    );
  });

  test('deletes the photo with the button', async () => {
    await renderPhotos([buildPhoto()]);
    await pressButton(/^Photo 1/);

    await pressButton('Delete');
    await pressButton('Delete photo');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test('offers no change on a completed order', async () => {
    const { server } = await renderPhotos([buildPhoto()]);
    server.updateWorkOrder(server.data.workOrders[0].id, {
      status: 'completed',
    });
    await advanceTime(POLL_INTERVAL_MS);

    await pressButton(/^Photo 1/);

    expect(screen.queryByRole('button', { name: /Delete|caption/ })).toBeNull();
  });
});
