import { screen } from '@testing-library/react-native';
import {
  BRANCH,
  buildLicense,
  buildWorkOrder,
  LICENSE,
} from '../../support/factories';
import {
  enterText,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const MILL = buildWorkOrder({
  code: 'WO-1042',
  clientName: 'Northfield Mill',
  status: 'in_progress',
});
const CAFE = buildWorkOrder({ code: 'WO-1043', clientName: 'Café Müller' });

async function renderList(workOrders, serverData) {
  const app = await renderApp({ workOrders, ...serverData });
  await pressButton(new RegExp(LICENSE.number));
  return app;
}

function listDisplayedCodes() {
  return [MILL.code, CAFE.code].filter(code =>
    screen.queryByText(new RegExp(code)),
  );
}

function listGroupTitles() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

test('groups orders by day, with the overdue ones first', async () => {
  await renderList(
    ['2027-01-09', '2027-01-08', '2027-01-02'].map(date =>
      buildWorkOrder({ scheduledAt: `${date}T10:00:00Z` }),
    ),
  );

  expect(listGroupTitles()).toEqual(['Overdue', 'Today', 'Tomorrow']);
});

test('lists a site that has been under gas for days as ongoing, not as overdue', async () => {
  const startedAt = '2027-01-04T10:00:00Z';

  await renderList([
    { ...MILL, scheduledAt: startedAt, underGasSince: startedAt },
    { ...CAFE, scheduledAt: '2027-01-06T10:00:00Z' },
  ]);

  expect(listGroupTitles()).toEqual(['Overdue', 'Ongoing']);
});

test('leaves out the orders of another license', async () => {
  const license = buildLicense({ number: 'HEAT-2' });

  await renderList([MILL, { ...CAFE, licenseId: license.id }], {
    licenses: [LICENSE, license],
  });

  expect(listDisplayedCodes()).toEqual([MILL.code]);
});

test.each([
  ['Pending', CAFE.code],
  ['In progress', MILL.code],
])('lists only %s orders with that filter', async (label, expectedCode) => {
  await renderList([MILL, CAFE]);

  await pressElement('checkbox', new RegExp(label));

  expect(listDisplayedCodes()).toEqual([expectedCode]);
});

test.each([
  ['1042', MILL.code],
  ['wo 1043', CAFE.code],
  [' cafe  muller ', CAFE.code],
  ['nortfield', MILL.code],
])('finds "%s" in %s', async (searchText, expectedCode) => {
  await renderList([MILL, CAFE]);

  await enterText('Search by code or client', searchText);

  expect(listDisplayedCodes()).toEqual([expectedCode]);
});

test('leads from a search without results back to all orders', async () => {
  await renderList([MILL, CAFE]);
  await enterText('Search by code or client', 'WO-9');

  await pressButton('Show all orders');

  expect(listDisplayedCodes()).toEqual([MILL.code, CAFE.code]);
});

test('loads a new order into an empty list on Check again', async () => {
  const { server } = await renderList([]);
  server.data.workOrders = [MILL];

  await pressButton('Check again');

  expect(await screen.findByText(MILL.clientName)).toBeOnTheScreen();
});

test('shows a banner while offline', async () => {
  const { setConditions } = await renderList([MILL]);

  await setConditions({ isOffline: true });

  expect(
    screen.getByText('Offline. Changes are saved on this phone.'),
  ).toBeOnTheScreen();
});

test('lists the orders of a branch whose time zone the phone does not know', async () => {
  await renderList([MILL], {
    branch: { ...BRANCH, timeZone: 'Europe/Unknown' },
  });

  expect(listDisplayedCodes()).toEqual([MILL.code]);
});
