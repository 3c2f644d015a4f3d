import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_POINT_COUNT } from '../../../src/core/limits';
import {
  buildPestEntry,
  buildPoint,
  TYPE_WITH_PLAN,
} from '../../support/factories';
import {
  buildPreviousVisit,
  POINT,
  renderPestsTab,
} from '../../support/pointScreens';
import { enterText, pressButton, pressElement } from '../../support/renderApp';

test('records a clean point in one tap', async () => {
  const { syncWorkOrder } = await renderPestsTab();

  await pressButton('No pests at point 1');

  const { pestEntries } = await syncWorkOrder();
  expect(pestEntries).toMatchObject([{ species: 'No pests', level: 0 }]);
});

test('records one entry for a double tap on "No pests"', async () => {
  const { syncWorkOrder } = await renderPestsTab();

  const button = screen.getByRole('button', { name: 'No pests at point 1' });
  fireEvent.press(button);
  fireEvent.press(button);

  expect((await syncWorkOrder()).pestEntries).toHaveLength(1);
});

test('summarizes a species across points', async () => {
  const points = [POINT, buildPoint({ order: 2 })];

  await renderPestsTab({
    points,
    pestEntries: points.map(point => buildPestEntry({ pointId: point.id })),
  });

  expect(screen.getByText('At 2 points')).toBeOnTheScreen();
});

test('the Unchecked filter hides checked points', async () => {
  await renderPestsTab({
    points: [POINT, buildPoint({ order: 2, label: 'Dock' })],
    pestEntries: [buildPestEntry({ pointId: POINT.id })],
  });

  await pressElement('checkbox', /Unchecked/);

  expect(screen.queryByText('Intake pit')).not.toBeOnTheScreen();
  expect(screen.getByText('Dock')).toBeOnTheScreen();
});

test('a point that is checked under the filter stays in the list', async () => {
  await renderPestsTab();
  await pressElement('checkbox', /Unchecked/);

  await pressButton('No pests at point 1');

  expect(
    screen.getByLabelText('Point 1 · Intake pit · No pests'),
  ).toBeOnTheScreen();
});

test('adds a named point without coordinates to an order without a plan', async () => {
  const { syncWorkOrder } = await renderPestsTab({ points: [] });

  await pressButton('Add point');
  await enterText('Name', ' Kitchen ');
  await pressButton('Save');

  const { points } = await syncWorkOrder();
  expect(points).toMatchObject([
    { label: 'Kitchen', order: 1, x: null, y: null },
  ]);
});

test('names the limit instead of adding a 201st point', async () => {
  await renderPestsTab({
    points: Array.from({ length: MAX_POINT_COUNT }, (_, index) =>
      buildPoint({ order: index + 1 }),
    ),
  });

  await pressButton('Add point');

  expect(await screen.findByText(/can have 200 points/)).toBeOnTheScreen();
});

test('offers the plan when an order that needs one has no points', async () => {
  await renderPestsTab({ points: [], treatmentTypeId: TYPE_WITH_PLAN.id });

  await pressButton('Open the plan');

  expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected();
});

test('shows what the last visit found at a point', async () => {
  await renderPestsTab({
    previousVisits: [buildPreviousVisit([{ species: 'Roof rat', level: 3 }])],
  });

  expect(screen.getByText('Last time: Roof rat, high')).toBeOnTheScreen();
});

test('shows a point’s level at each previous visit, oldest first', async () => {
  await renderPestsTab({
    previousVisits: [
      buildPreviousVisit([{ species: 'Roof rat', level: 1 }]),
      buildPreviousVisit([{ species: 'Roof rat', level: 4 }]),
      buildPreviousVisit([]),
    ],
  });

  expect(screen.getByRole('button', { name: /^Point 1 / })).toHaveTextContent(
    /Trend:–41/,
  );
});

test('offers no edits on a completed order', async () => {
  const { updateOnServer } = await renderPestsTab();

  await updateOnServer({ status: 'completed' });

  expect(screen.getByText('Intake pit')).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /^(Add|No pests)/ }),
  ).toHaveLength(0);
});
