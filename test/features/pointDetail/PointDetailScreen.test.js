import { screen } from '@testing-library/react-native';
import { getErrorMessage } from '../../../src/core/errorMessages';
import {
  buildPestEntry,
  buildPoint,
  buildReading,
  COORDINATOR,
} from '../../support/factories';
import { buildApplication, buildInstant } from '../../support/fumigation';
import {
  buildPreviousVisit,
  POINT,
  renderPointDetail,
} from '../../support/pointScreens';
import { enterText, pressButton } from '../../support/renderApp';

const pointId = POINT.id;

test('goes to the next point across a gap in the numbers', async () => {
  await renderPointDetail({ points: [buildPoint({ order: 5 }), POINT] });

  await pressButton('Next point');

  expect(screen.getByRole('heading', { name: 'Point 5' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next point' })).toBeDisabled();
});

test('renames the point', async () => {
  const { syncWorkOrder } = await renderPointDetail();

  await pressButton('Rename point');
  await enterText('Name', 'Elevator boot');
  await pressButton('Save');

  expect((await syncWorkOrder()).points[0].label).toBe('Elevator boot');
});

test('deletes the user’s own pest entry', async () => {
  const { syncWorkOrder } = await renderPointDetail({
    pestEntries: [buildPestEntry({ pointId, species: 'Roof rat' })],
  });

  await pressButton('Delete Roof rat');
  await pressButton('Delete');

  expect((await syncWorkOrder()).pestEntries).toEqual([]);
});

test('does not offer to delete another user’s pest entry', async () => {
  await renderPointDetail({
    pestEntries: [
      buildPestEntry({
        pointId,
        species: 'Roof rat',
        createdBy: COORDINATOR.id,
      }),
    ],
  });

  expect(screen.getByText('Roof rat')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete Roof rat')).not.toBeOnTheScreen();
});

test('says how many records a deleted point takes with it', async () => {
  await renderPointDetail({
    readings: [buildReading({ pointId }), buildReading({ pointId })],
    pestEntries: [buildPestEntry({ pointId })],
  });

  await pressButton('Delete point');

  expect(screen.getByText(/2 readings and 1 pest entry/)).toBeOnTheScreen();
});

test('refuses to delete a point with a reading above the limit after aeration', async () => {
  await renderPointDetail({
    productApplications: [buildApplication()],
    readings: [buildReading({ pointId, value: 400 })],
    lastAeratedAt: buildInstant('07:00'),
  });

  await pressButton('Delete point');

  expect(
    screen.getByText(getErrorMessage({ code: 'locked_by_aeration' })),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Delete point 1?')).not.toBeOnTheScreen();
});

test('says so when another phone deletes the point', async () => {
  const { updateOnServer } = await renderPointDetail();

  await updateOnServer({ points: [] });

  expect(screen.getByText('This point was deleted')).toBeOnTheScreen();
});

test('shows the findings of earlier visits', async () => {
  await renderPointDetail({
    previousVisits: [
      buildPreviousVisit([]),
      buildPreviousVisit(
        [{ species: 'Roof rat', level: 1 }],
        '2026-11-08T10:00:00Z',
      ),
    ],
  });

  expect(screen.getByText('Nov 8, 2026')).toBeOnTheScreen();
  expect(screen.getByText('Roof rat, low')).toBeOnTheScreen();
});

test('records the same as the last visit after confirmation', async () => {
  const finding = { species: 'Roof rat', level: 3 };
  const { syncWorkOrder } = await renderPointDetail({
    previousVisits: [buildPreviousVisit([finding])],
  });

  await pressButton('Same as last visit');
  await pressButton('Save');

  expect((await syncWorkOrder()).pestEntries).toMatchObject([finding]);
});

test('offers no edits on a completed order', async () => {
  const { updateOnServer } = await renderPointDetail({
    pestEntries: [buildPestEntry({ pointId })],
  });

  await updateOnServer({ status: 'completed' });

  expect(screen.getByText('Rice weevil')).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /^(Add|Take|Rename|Delete)/ }),
  ).toHaveLength(0);
});
