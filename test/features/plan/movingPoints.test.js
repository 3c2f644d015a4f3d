import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { buildPositionMatcher } from '../../support/planArbitraries';
import {
  dragFinger,
  getItemLocation,
  getLocation,
  renderPlan,
  startDrag,
  startPan,
  startPinch,
  tapCanvas,
} from '../../support/planGestures';
import {
  POINT,
  POINT_LOCATION,
  renderReadOnlyPlan,
  TARGET_LOCATION,
  TARGET_POSITION,
} from '../../support/planPoints';
import { pressButton } from '../../support/renderApp';

test('a drag moves a point', async () => {
  const { syncWorkOrder } = await renderPlan({ points: [POINT] });

  await dragFinger(POINT_LOCATION, TARGET_LOCATION);

  expect((await syncWorkOrder()).points).toMatchObject([TARGET_POSITION]);
});

test('an arrow button moves a point by one grid cell', async () => {
  const { syncWorkOrder } = await renderPlan({ points: [POINT] });
  await tapCanvas(POINT_LOCATION);
  await pressButton('Edit point');
  await pressButton('Move');

  await pressButton('Move right');

  expect((await syncWorkOrder()).points).toMatchObject([{ x: 0.55, y: 0.4 }]);
});

test('Undo puts a dragged point back', async () => {
  const { syncWorkOrder } = await renderPlan({ points: [POINT] });
  await dragFinger(POINT_LOCATION, TARGET_LOCATION);

  await pressButton('Undo');
  await syncWorkOrder();

  expect(getItemLocation(POINT.id)).toEqual(POINT_LOCATION);
});

test('pull races with input: a snapshot does not move the point that is being dragged', async () => {
  const { server, workOrder, syncWorkOrder } = await renderPlan({
    points: [POINT],
  });
  await tapCanvas(POINT_LOCATION);
  await pressButton('Zoom in');
  await startDrag(POINT_LOCATION, TARGET_LOCATION);

  server.updateWorkOrder(workOrder.id, {
    points: [{ ...POINT, x: 1, y: 1 }],
  });
  await syncWorkOrder();

  expect(getItemLocation(POINT.id)).toEqual(
    buildPositionMatcher(TARGET_LOCATION),
  );
});

test('a dropped point stays where it is during a slow write', async () => {
  const { services } = await renderPlan({ points: [POINT] });
  jest
    .spyOn(services.storage, 'setMany')
    .mockReturnValue(new Promise(() => {}));

  await dragFinger(POINT_LOCATION, TARGET_LOCATION);

  expect(screen.queryByText('Saved')).toBeNull();
  expect(getItemLocation(POINT.id)).toEqual(TARGET_LOCATION);
});

test('a refused write puts the point back', async () => {
  const { setConditions } = await renderPlan({ points: [POINT] });
  await setConditions({ isStorageFull: true });

  await dragFinger(POINT_LOCATION, TARGET_LOCATION);

  expect(screen.getByText(/^Not saved\./)).toBeOnTheScreen();
  expect(getItemLocation(POINT.id)).toEqual(POINT_LOCATION);
});

test('a drag that the system cancels puts the point back', async () => {
  await renderPlan({ points: [POINT] });
  const { endGesture } = await startDrag(POINT_LOCATION, TARGET_LOCATION);

  await endGesture(State.CANCELLED);

  expect(getItemLocation(POINT.id)).toEqual(POINT_LOCATION);
});

test('two fingers pan without moving the point under the first', async () => {
  const { syncWorkOrder } = await renderPlan({ points: [POINT] });
  const { updateGesture, endGesture } = await startPan(POINT_LOCATION);

  await updateGesture({
    numberOfPointers: 2,
    translationX: 40,
    translationY: 0,
  });
  await endGesture();

  expect(getItemLocation(POINT.id)).toEqual(getLocation(12, 6));
  expect((await syncWorkOrder()).points).toEqual([POINT]);
});

test('a pinch zooms about its focus', async () => {
  await renderPlan({ points: [POINT] });
  const { updateGesture } = await startPinch(TARGET_LOCATION);

  await updateGesture({ scale: 2 });

  expect(getItemLocation(POINT.id)).toEqual(getLocation(15, 9));
});

test('the finger that remains after a pinch does not drag a point', async () => {
  const { syncWorkOrder } = await renderPlan({ points: [POINT] });
  const pan = await startPan(POINT_LOCATION);
  await startPinch(POINT_LOCATION);

  await pan.updateGesture(TARGET_LOCATION);
  await pan.endGesture();

  expect((await syncWorkOrder()).points).toEqual([POINT]);
});

test('a drag on a read-only order pans', async () => {
  await renderReadOnlyPlan();

  await dragFinger(POINT_LOCATION, TARGET_LOCATION);

  expect(screen.queryByText('Saved')).toBeNull();
  expect(getItemLocation(POINT.id)).toEqual(TARGET_LOCATION);
});
