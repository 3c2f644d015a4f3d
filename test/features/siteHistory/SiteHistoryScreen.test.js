import { screen } from '@testing-library/react-native';
import { generateId } from '../../../src/utils/ids';
import {
  buildPestEntry,
  buildPoint,
  buildWorkOrder,
  COORDINATOR,
  LICENSE,
} from '../../support/factories';
import {
  pressButton,
  pressElement,
  renderWorkOrder,
} from '../../support/renderApp';

const seriesId = generateId();
const seriesPointId = generateId();

function buildCompletedVisit({ level, ...fields }) {
  const point = buildPoint({ seriesPointId, label: 'Dock' });
  return buildWorkOrder({
    seriesId,
    status: 'completed',
    points: [point],
    pestEntries: [
      buildPestEntry({ pointId: point.id, species: 'Roof rat', level }),
    ],
    ...fields,
  });
}

const COMPLETED_VISITS = [
  buildCompletedVisit({
    code: 'WO-901',
    completedAt: '2026-11-08T10:00:00Z',
    level: 1,
  }),
  buildCompletedVisit({
    code: 'WO-902',
    completedAt: '2026-12-08T10:00:00Z',
    level: 3,
  }),
];

function renderOpenVisit(completedVisits = COMPLETED_VISITS) {
  const openVisit = buildWorkOrder({ seriesId, assigneeId: COORDINATOR.id });
  return renderWorkOrder(openVisit, 'Info', {
    user: COORDINATOR,
    licenses: [{ ...LICENSE, holderId: COORDINATOR.id }],
    workOrders: [...completedVisits, openVisit],
  });
}

async function renderSiteHistory(completedVisits) {
  await renderOpenVisit(completedVisits);
  await pressButton(/^Site history/);
}

test('lists the points that got worse', async () => {
  await renderSiteHistory();

  expect(await screen.findByText('Roof rat, up from 1')).toBeOnTheScreen();
});

test('shows the totals by species', async () => {
  await renderSiteHistory();

  expect(
    await screen.findByText(/2 findings, up to level 3/),
  ).toBeOnTheScreen();
});

test('shows a point’s level at each visit, latest first', async () => {
  await renderSiteHistory();

  await pressElement('radio', 'Points');

  expect(
    screen.getByLabelText(
      'Point 1 · Dock. Dec 8, 2026: level 3; Nov 8, 2026: level 1',
    ),
  ).toHaveTextContent(/31$/);
});

test('opens an earlier visit', async () => {
  await renderSiteHistory();

  await pressElement('radio', 'Visits');
  await pressButton(/WO-901/);

  expect(await screen.findByText('WO-901 · Completed')).toBeOnTheScreen();
});

test('says when the series has no completed visit', async () => {
  await renderSiteHistory([]);

  expect(await screen.findByText('No completed visits yet')).toBeOnTheScreen();
});

test('offers Retry without a connection', async () => {
  const { setConditions } = await renderOpenVisit();
  await setConditions({ isOffline: true });

  await pressButton(/^Site history/);

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
