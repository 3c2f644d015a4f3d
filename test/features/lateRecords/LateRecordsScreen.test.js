import { screen } from '@testing-library/react-native';
import { renderOrderAsCoordinator } from '../../support/coordinatorSteps';
import {
  buildWorkOrder,
  COORDINATOR,
  TECHNICIAN,
} from '../../support/factories';
import {
  buildApplication,
  buildGasReading,
  FUMIGANT,
  POINT,
} from '../../support/fumigation';
import {
  getPath,
  interceptRequests,
  loseRequest,
} from '../../support/networkFaults';
import { pressButton, pressElement } from '../../support/renderApp';
import { renderBranch } from '../../support/renderBranch';

const REASSIGNED_ORDER = buildWorkOrder({
  assigneeId: COORDINATOR.id,
  status: 'in_progress',
});
const READING = {
  ...buildGasReading(412, '08:00'),
  source: 'manual',
  instrument: 'Detector tube',
};
const POINT_AND_READING = [
  { type: 'point.create', payload: POINT },
  { type: 'reading.create', payload: READING },
];

async function renderLateRecords(mutations) {
  const app = await renderOrderAsCoordinator(REASSIGNED_ORDER, {
    mutations,
    products: [FUMIGANT],
    formerAssignments: [{ id: REASSIGNED_ORDER.id, assigneeId: TECHNICIAN.id }],
  });
  await pressButton(/Late field records/);
  return app;
}

test('adds the records to the order', async () => {
  const { server } = await renderLateRecords(POINT_AND_READING);

  await pressButton('Add 2 records');
  await screen.findByText('No late records left');

  expect(server.getWorkOrder(REASSIGNED_ORDER.id).readings).toEqual([READING]);
});

test('dismisses the records without adding them', async () => {
  const { server } = await renderLateRecords(POINT_AND_READING);

  await pressButton('Dismiss');
  await pressButton('Dismiss 2 records');
  await screen.findByText('No late records left');

  expect(server.getWorkOrder(REASSIGNED_ORDER.id).points).toEqual([]);
});

test('explains a reading that was refused for its missing point', async () => {
  await renderLateRecords(POINT_AND_READING);
  await pressElement('checkbox', /Added a point/);

  await pressButton('Add 1 record');

  expect(await screen.findByText(/^Not added\. The point/)).toBeOnTheScreen();
});

test('opens a reading with its instrument', async () => {
  await renderLateRecords(POINT_AND_READING);

  await pressButton(/Saved a reading/);

  expect(await screen.findByText(/Detector tube/)).toBeOnTheScreen();
});

test('warns that a late fumigant may have put the site under gas', async () => {
  await renderLateRecords([
    { type: 'productApplication.create', payload: buildApplication() },
  ]);

  expect(screen.getByText(/This site may be under gas/)).toBeOnTheScreen();
});

test('warns on Info when the late records request fails', async () => {
  const { server } = await renderBranch('Orders', {
    workOrders: [REASSIGNED_ORDER],
  });
  interceptRequests(
    server,
    request => getPath(request).endsWith('/late-records'),
    loseRequest,
  );

  await pressButton(new RegExp(REASSIGNED_ORDER.clientName));

  expect(
    await screen.findByText('Could not check for late field records.'),
  ).toBeOnTheScreen();
});
