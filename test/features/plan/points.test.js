import { screen } from '@testing-library/react-native';
import { MAX_POINT_COUNT } from '../../../src/core/limits';
import { buildPestEntry, buildPoint } from '../../support/factories';
import { buildPositionMatcher } from '../../support/planArbitraries';
import {
  dragFinger,
  getItemLocation,
  getLocation,
  renderPlan,
  tapCanvas,
} from '../../support/planGestures';
import {
  POINT,
  POINT_LOCATION,
  renderReadOnlyPlan,
  TARGET_LOCATION,
  TARGET_POSITION,
} from '../../support/planPoints';
import { enterText, pressButton, pressElement } from '../../support/renderApp';

describe('adding', () => {
  test('a tap places the next numbered point', async () => {
    const { syncWorkOrder } = await renderPlan({ points: [POINT] });
    await pressElement('radio', 'Add point');

    await tapCanvas(TARGET_LOCATION);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect((await syncWorkOrder()).points[1]).toMatchObject({
      order: 2,
      ...TARGET_POSITION,
    });
  });

  test('a point lands under the finger after a zoom and a pan', async () => {
    const { syncWorkOrder } = await renderPlan();
    await pressElement('radio', 'Add point');
    await pressButton('Zoom in');
    await dragFinger({ x: 100, y: 100 }, { x: 170, y: 140 });

    await tapCanvas({ x: 200, y: 150 });

    const [point] = (await syncWorkOrder()).points;
    expect(getItemLocation(point.id)).toEqual(
      buildPositionMatcher({ x: 200, y: 150 }),
    );
  });

  test('a tap far outside the plan says how to make room', async () => {
    await renderPlan();
    await pressElement('radio', 'Add point');

    await tapCanvas(getLocation(5, 20));

    expect(screen.getByText(/^That is outside the plan/)).toBeOnTheScreen();
  });

  test('the point past the limit gets a message', async () => {
    const points = Array.from({ length: MAX_POINT_COUNT }, (_, index) =>
      buildPoint({ order: index + 1, x: null, y: null }),
    );
    await renderPlan({ points });
    await pressElement('radio', 'Add point');

    await tapCanvas(TARGET_LOCATION);

    expect(screen.getByText(/^An order can have 200 points/)).toBeOnTheScreen();
  });

  test('a point without coordinates can be placed', async () => {
    const point = buildPoint({ x: null, y: null });
    const { syncWorkOrder } = await renderPlan({ points: [point] });

    await pressButton('Place');
    await tapCanvas(TARGET_LOCATION);

    expect((await syncWorkOrder()).points).toMatchObject([
      { id: point.id, ...TARGET_POSITION },
    ]);
  });

  test('a point can be added from the list', async () => {
    await renderPlan();
    await pressButton('Plan options');
    await pressButton(/^Points and corners/);

    await pressButton('Add a point');

    expect(screen.getByRole('button', { name: /Point 1/ })).toBeOnTheScreen();
  });

  test('Undo removes an added point', async () => {
    const { syncWorkOrder } = await renderPlan();
    await pressElement('radio', 'Add point');
    await tapCanvas(TARGET_LOCATION);

    await pressButton('Undo');

    expect((await syncWorkOrder()).points).toEqual([]);
  });

  test('Undo asks before it removes a point that has findings', async () => {
    const { server, workOrder, syncWorkOrder } = await renderPlan();
    await pressElement('radio', 'Add point');
    await tapCanvas(TARGET_LOCATION);
    const [point] = (await syncWorkOrder()).points;
    server.updateWorkOrder(workOrder.id, {
      pestEntries: [buildPestEntry({ pointId: point.id })],
    });
    await syncWorkOrder();

    await pressButton('Undo');

    expect(screen.getByText('Delete point 1?')).toBeOnTheScreen();
  });
});

describe('selecting', () => {
  test('a tap beside a marker shows its findings', async () => {
    await renderPlan({
      points: [POINT],
      pestEntries: [buildPestEntry({ pointId: POINT.id, level: 4 })],
    });

    await tapCanvas(getLocation(11.3, 6));

    expect(screen.getByText('Rice weevil, severe')).toBeOnTheScreen();
  });

  test('a selection hides the action bar', async () => {
    await renderPlan({ points: [POINT] });
    await tapCanvas(POINT_LOCATION);

    expect(screen.queryByRole('button', { name: 'Complete' })).toBeNull();
  });

  test('the action bar returns when the selection is cleared', async () => {
    await renderPlan({ points: [POINT] });
    await tapCanvas(POINT_LOCATION);

    await tapCanvas(TARGET_LOCATION);

    expect(screen.getByRole('button', { name: 'Complete' })).toBeOnTheScreen();
  });

  test('a read-only order shows a point without its actions', async () => {
    await renderReadOnlyPlan();

    await tapCanvas(POINT_LOCATION);

    expect(screen.getByText('Intake pit')).toBeOnTheScreen();
    expect(screen.queryByText('Add pest')).toBeNull();
  });
});

describe('editing', () => {
  test('renames the selected point', async () => {
    const { syncWorkOrder } = await renderPlan({ points: [POINT] });
    await tapCanvas(POINT_LOCATION);
    await pressButton('Edit point');
    await pressButton('Rename');

    await enterText('Name', 'Roof vent');
    await pressButton('Save');

    expect((await syncWorkOrder()).points[0].label).toBe('Roof vent');
  });

  test('deletes the selected point without renumbering the others', async () => {
    const otherPoint = buildPoint({ order: 2, ...TARGET_POSITION });
    const { syncWorkOrder } = await renderPlan({ points: [POINT, otherPoint] });
    await tapCanvas(POINT_LOCATION);
    await pressButton('Edit point');

    await pressButton('Delete point');
    await pressButton('Delete');

    expect((await syncWorkOrder()).points).toEqual([otherPoint]);
  });
});
