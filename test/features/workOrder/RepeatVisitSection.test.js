import { screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import {
  buildLicense,
  buildWorkOrder,
  COORDINATOR,
  LICENSE,
  NOW,
  TECHNICIAN,
} from '../../support/factories';
import {
  advanceTime,
  pickDate,
  pressButton,
  pressElement,
  renderWorkOrder,
  selectOption,
} from '../../support/renderApp';

const TECHNICIAN_LICENSE = buildLicense({
  number: 'FUM-2',
  expiresAt: '2027-03-01',
});
const COORDINATOR_DATA = {
  user: COORDINATOR,
  licenses: [{ ...LICENSE, holderId: COORDINATOR.id }, TECHNICIAN_LICENSE],
};

async function renderFollowUpSheet() {
  const workOrder = buildWorkOrder({ assigneeId: COORDINATOR.id });
  const { server } = await renderWorkOrder(workOrder, 'Info', COORDINATOR_DATA);
  server.updateWorkOrder(workOrder.id, {
    status: 'completed',
    completedAt: NOW,
  });
  await advanceTime(POLL_INTERVAL_MS);
  await pressButton('Schedule follow-up');

  const listFollowUps = () =>
    server.data.workOrders.filter(visit => visit.id !== workOrder.id);
  return { server, listFollowUps };
}

async function endSeries() {
  await pressButton('End series');
  await screen.findByText('End this series?');
  await pressButton('End series');
  await advanceTime(POLL_INTERVAL_MS);
}

test('schedules a follow-up in three taps', async () => {
  const { listFollowUps } = await renderFollowUpSheet();

  await pressElement('checkbox', 'In two weeks');
  await pressButton('Schedule');

  expect(await screen.findByText('Scheduled visit')).toBeOnTheScreen();
  expect(listFollowUps()).toMatchObject([
    { scheduledAt: '2027-01-22T09:00:00.000Z' },
  ]);
});

test('schedules a follow-up on a chosen date', async () => {
  const { listFollowUps } = await renderFollowUpSheet();

  await pickDate('Date and time', '2027-05-04 14:15');
  await pressButton('Schedule');

  expect(listFollowUps()).toMatchObject([
    { scheduledAt: '2027-05-04T14:15:00.000Z' },
  ]);
});

test('gives a follow-up to another assignee with their license', async () => {
  const { listFollowUps } = await renderFollowUpSheet();

  await selectOption('Technician', /Test Technician/);
  await pressButton('Schedule');

  expect(listFollowUps()).toMatchObject([
    { assigneeId: TECHNICIAN.id, licenseId: TECHNICIAN_LICENSE.id },
  ]);
});

test('refuses a license that expires before the follow-up', async () => {
  const { listFollowUps } = await renderFollowUpSheet();
  await selectOption('Technician', /Test Technician/);

  await pressElement('checkbox', 'In three months');
  await pressButton('Schedule');

  expect(screen.getByText(/license expires on Mar 1, 2027/)).toBeOnTheScreen();
  expect(listFollowUps()).toEqual([]);
});

test('a retry after a lost response creates no second visit', async () => {
  const { server, listFollowUps } = await renderFollowUpSheet();
  const serveRequest = server.fetch;
  jest.spyOn(server, 'fetch').mockImplementationOnce(async request => {
    await serveRequest(request);
    throw new TypeError('Network request failed');
  });
  await pressButton('Schedule');
  await screen.findByText(/Cannot reach the server/);

  await pressButton('Schedule');

  expect(listFollowUps()).toHaveLength(1);
});

test('a coordinator ends a series', async () => {
  const workOrder = buildWorkOrder({
    assigneeId: COORDINATOR.id,
    repeatInterval: 'month',
  });
  const { server } = await renderWorkOrder(workOrder, 'Info', COORDINATOR_DATA);

  await endSeries();

  expect(server.getWorkOrder(workOrder.id).repeatInterval).toBeNull();
});

test('a coordinator ends a series from a completed visit', async () => {
  const workOrder = buildWorkOrder({ assigneeId: COORDINATOR.id });
  const series = { seriesId: workOrder.id, repeatInterval: 'month' };
  const nextVisit = buildWorkOrder({
    ...series,
    licenseId: TECHNICIAN_LICENSE.id,
  });
  const { server } = await renderWorkOrder(workOrder, 'Info', {
    ...COORDINATOR_DATA,
    workOrders: [workOrder, nextVisit],
  });
  server.updateWorkOrder(workOrder.id, {
    ...series,
    status: 'completed',
    completedAt: NOW,
  });
  await advanceTime(POLL_INTERVAL_MS);

  await endSeries();

  expect(server.getWorkOrder(workOrder.id).repeatInterval).toBeNull();
  expect(screen.queryByText('Every month')).not.toBeOnTheScreen();
});

test('a technician sees the interval but cannot end the series', async () => {
  await renderWorkOrder(buildWorkOrder({ repeatInterval: 'month' }), 'Info');

  expect(screen.getByText('Every month')).toBeOnTheScreen();
  expect(screen.queryByText('End series')).not.toBeOnTheScreen();
});
