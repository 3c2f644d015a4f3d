import { screen } from '@testing-library/react-native';
import { buildLicense, buildWorkOrder, LICENSE } from '../../support/factories';
import { pressButton, renderApp } from '../../support/renderApp';

const COMPLETED_ORDER = buildWorkOrder({
  status: 'completed',
  clientName: 'Mill client',
});

async function renderCompletedOrders(serverData) {
  const app = await renderApp(serverData);
  await pressButton(/FUM-1/);
  await pressButton(/Completed orders/);
  return app;
}

test('lists only the completed orders of the chosen license', async () => {
  const otherLicense = buildLicense({ number: 'STR-2' });
  const otherOrders = [
    buildWorkOrder(),
    buildWorkOrder({ status: 'completed', licenseId: otherLicense.id }),
  ];

  await renderCompletedOrders({
    licenses: [LICENSE, otherLicense],
    workOrders: [COMPLETED_ORDER, ...otherOrders],
  });

  expect(await screen.findByText(/ client$/)).toHaveTextContent('Mill client');
});

test('opens an order read-only', async () => {
  await renderCompletedOrders({ workOrders: [COMPLETED_ORDER] });

  await pressButton(/Mill client/);

  expect(
    await screen.findByText('Read-only. This order is completed.'),
  ).toBeOnTheScreen();
});

test('shares the report of an order', async () => {
  const { services } = await renderCompletedOrders({
    workOrders: [COMPLETED_ORDER],
  });
  const openShareSheet = jest.spyOn(services.share, 'openShareSheet');
  await pressButton(/Mill client/);

  await pressButton('Share report');

  expect(openShareSheet).toHaveBeenCalledWith({
    fileName: 'service-report-WO-1001.pdf',
    mimeType: 'application/pdf',
  });
});
