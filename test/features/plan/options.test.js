import { screen } from '@testing-library/react-native';
import { buildPhoto, buildPlan, buildPoint } from '../../support/factories';
import { renderPlan } from '../../support/planGestures';
import { enterText, pressButton, pressElement } from '../../support/renderApp';

async function openOption(name) {
  await pressButton('Plan options');
  await pressButton(name);
}

test('first use saves the entered size', async () => {
  const { syncWorkOrder } = await renderPlan({ plan: null });

  await enterText('Width', '12,5');
  await pressButton('Draw the plan');

  expect((await syncWorkOrder()).plan).toMatchObject({
    widthM: 12.5,
    heightM: 15,
  });
});

test.each(['', '0', '2001'])('refuses the width "%s"', async text => {
  await renderPlan({ plan: null });

  await enterText('Width', text);
  await pressButton('Draw the plan');

  expect(screen.getByText('Enter 1 to 2,000 m.')).toBeOnTheScreen();
});

test('a larger size keeps the drawing at its real size', async () => {
  const { syncWorkOrder } = await renderPlan({
    points: [buildPoint({ x: 0.5 })],
  });
  await openOption(/^Plan size/);

  await enterText('Width', '40');
  await pressButton('Save');

  expect(screen.getByText(/^300 m²/)).toBeOnTheScreen();
  expect((await syncWorkOrder()).points).toMatchObject([{ x: 0.25 }]);
});

test('a larger size rescales the drawing on request', async () => {
  await renderPlan();
  await openOption(/^Plan size/);

  await enterText('Width', '40');
  await pressElement('checkbox', 'Rescale the drawing');
  await pressButton('Save');

  expect(screen.getByText(/^600 m²/)).toBeOnTheScreen();
});

test('says that a size too small for the drawing rescales it', async () => {
  await renderPlan();
  await openOption(/^Plan size/);

  await enterText('Width', '10');

  expect(
    screen.getByText(/does not fit this size, so it is rescaled/),
  ).toBeOnTheScreen();
});

test('sets a photo of the order as the background', async () => {
  const photo = buildPhoto({ caption: 'Fire plan' });
  const { syncWorkOrder } = await renderPlan({ photos: [photo] });
  await openOption(/^Background photo/);

  await pressElement('radio', /Fire plan/);

  expect((await syncWorkOrder()).plan.backgroundPhotoId).toBe(photo.id);
});

test('removing the background keeps the photo', async () => {
  const photo = buildPhoto();
  const { syncWorkOrder } = await renderPlan({
    plan: buildPlan({ backgroundPhotoId: photo.id }),
    photos: [photo],
  });
  await openOption(/^Background photo/);

  await pressButton('Remove background');

  expect(await syncWorkOrder()).toMatchObject({
    plan: { backgroundPhotoId: null },
    photos: [{ id: photo.id }],
  });
});
