import { screen } from '@testing-library/react-native';
import { MAX_PHOTO_COUNT } from '../../../src/core/limits';
import { buildPhoto } from '../../support/factories';
import { renderPlan } from '../../support/planGestures';
import { pressButton } from '../../support/renderApp';

async function openSheet(overrides) {
  const app = await renderPlan(overrides);
  await pressButton('Plan options');
  await pressButton(/^Background photo/);
  await pressButton('New photo');
  return app;
}

test('makes a photo from the camera the background of the plan', async () => {
  const { syncWorkOrder } = await openSheet();

  await pressButton('Take photo');
  await pressButton('Shutter');

  const { plan, photos } = await syncWorkOrder();
  expect(plan.backgroundPhotoId).toBe(photos[0].id);
});

test('makes a photo from the gallery the background of the plan', async () => {
  const { syncWorkOrder } = await openSheet();

  await pressButton('Choose from gallery');

  const { plan, photos } = await syncWorkOrder();
  expect(plan.backgroundPhotoId).toBe(photos[0].id);
});

test('explains the limit when the order has 30 photos', async () => {
  await openSheet({
    photos: Array.from({ length: MAX_PHOTO_COUNT }, () => buildPhoto()),
  });

  expect(
    await screen.findByText(/^An order can have 30 photos/),
  ).toBeOnTheScreen();
});
