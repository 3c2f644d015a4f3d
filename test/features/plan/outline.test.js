import { screen } from '@testing-library/react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { buildPlan } from '../../support/factories';
import {
  dragFinger,
  getLocation,
  renderPlan,
  tapCanvas,
} from '../../support/planGestures';
import { openTab, pressButton, pressElement } from '../../support/renderApp';

const EMPTY_PLAN = buildPlan({ outline: [] });

async function renderRectangle() {
  const app = await renderPlan();
  await pressElement('radio', 'Outline');
  return app;
}

test('a tap adds a vertex on the grid', async () => {
  const { syncWorkOrder } = await renderPlan({ plan: EMPTY_PLAN });

  await tapCanvas(getLocation(4.25, 2.75));

  expect((await syncWorkOrder()).plan.outline).toEqual([{ x: 0.2, y: 0.2 }]);
});

test('a tap adds a vertex under the finger when snapping is off', async () => {
  const { syncWorkOrder } = await renderPlan({ plan: EMPTY_PLAN });
  await pressElement('checkbox', 'Snap to the grid');

  await tapCanvas(getLocation(4.25, 3.75));

  expect((await syncWorkOrder()).plan.outline).toEqual([
    { x: 0.2125, y: 0.25 },
  ]);
});

test('a tap on an edge splits it', async () => {
  const { syncWorkOrder } = await renderRectangle();

  await tapCanvas(getLocation(10, 0));

  expect((await syncWorkOrder()).plan.outline[1]).toEqual({ x: 0.5, y: 0 });
});

test('a drag moves a vertex', async () => {
  const { syncWorkOrder } = await renderRectangle();

  await dragFinger(getLocation(0, 0), getLocation(5.2, 3.1));

  expect((await syncWorkOrder()).plan.outline[0]).toEqual({ x: 0.25, y: 0.2 });
});

test('deleting a vertex updates the area', async () => {
  await renderRectangle();
  await tapCanvas(getLocation(0, 0));

  await pressButton('Delete corner');

  expect(screen.getByText('150 m²')).toBeOnTheScreen();
});

test('Undo restores the outline that a shape replaced', async () => {
  const { workOrder, syncWorkOrder } = await renderRectangle();
  await pressButton('Circle');

  await pressButton('Undo');

  expect((await syncWorkOrder()).plan.outline).toEqual(workOrder.plan.outline);
});

test('shows the length of each edge', async () => {
  await renderPlan();

  expect(
    screen.getAllByText(/^(20|15) m$/, { includeHiddenElements: true }),
  ).toHaveLength(4);
});

test('copies the area into the site form', async () => {
  await renderPlan({ plan: EMPTY_PLAN });
  await pressButton('Rectangle');

  await pressButton('Copy to Site');
  await openTab('Site');

  expect(screen.getByLabelText('Surface area')).toHaveDisplayValue('300');
});

test('flags a self-crossing outline and offers no area', async () => {
  const [first, second, third, fourth] = buildPlan().outline;
  await renderPlan({
    plan: buildPlan({ outline: [first, third, second, fourth] }),
  });

  await pressElement('radio', 'Outline');

  expect(screen.getByText('The outline crosses itself')).toBeOnTheScreen();
  expect(screen.queryByText('Copy to Site')).toBeNull();
});

test('adds and moves a vertex with buttons alone', async () => {
  const { syncWorkOrder } = await renderPlan({ plan: EMPTY_PLAN });
  await pressButton('Plan options');
  await pressButton(/^Points and corners/);

  await pressButton('Add a corner');
  await pressButton('Move right');

  expect((await syncWorkOrder()).plan.outline).toEqual([{ x: 0.05, y: 0 }]);
});

function isBackSwipeEnabled() {
  return screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled;
}

test('the stack has no back swipe while the plan is open', async () => {
  await renderPlan();

  expect(isBackSwipeEnabled()).toBe(false);
});

test('the back swipe returns on another tab', async () => {
  await renderPlan();

  await openTab('Site');

  expect(isBackSwipeEnabled()).toBe(true);
});
