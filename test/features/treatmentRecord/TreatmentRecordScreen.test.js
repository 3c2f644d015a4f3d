import { screen, waitFor } from '@testing-library/react-native';
import {
  buildPoint,
  buildWorkOrder,
  COORDINATOR,
} from '../../support/factories';
import {
  buildAeratedOrder,
  buildFumigatedOrder,
  buildGasReading,
  buildProduct,
  FUMIGANT,
  POINT,
} from '../../support/fumigation';
import {
  advanceTime,
  enterText,
  pickDate,
  pressButton,
  renderWorkOrder,
  selectOption,
} from '../../support/renderApp';

const UNDER_GAS_TEXT = 'Under gas. Not cleared for entry.';
const TARGET = {
  quantity: 'PH3',
  unit: 'ppm',
  threshold: 300,
  durationMin: 180,
};

async function renderTreatmentRecord(workOrder, products = [FUMIGANT]) {
  const app = await renderWorkOrder(workOrder, 'Site', { products });
  await pressButton(/Treatment record/);
  return app;
}

async function fillInProduct(amount) {
  await pressButton('Record a product');
  await selectOption('Product', /Test tablets/);
  await enterText('Amount', amount);
}

describe('recording a product', () => {
  const workOrder = buildWorkOrder({
    status: 'in_progress',
    siteData: { volumeM3: 790 },
  });

  test('sends the amount with the product’s defaults', async () => {
    const { server } = await renderTreatmentRecord(workOrder);
    await fillInProduct('3,55');

    await pressButton('Save');

    await waitFor(() =>
      expect(
        server.getWorkOrder(workOrder.id).productApplications,
      ).toMatchObject([{ amount: 3.55, unit: 'kg', method: 'Probe' }]),
    );
  });

  test('shows the resulting dose', async () => {
    await renderTreatmentRecord(workOrder);

    await fillInProduct('3.55');

    expect(screen.getByText('Resulting dose: 4.49 g/m³')).toBeOnTheScreen();
  });

  test('puts the order under gas while offline', async () => {
    const { setConditions } = await renderTreatmentRecord(workOrder);
    await setConditions({ isOffline: true });
    await fillInProduct('3');

    await pressButton('Save');

    expect(await screen.findByText(UNDER_GAS_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['reassigned', { assigneeId: COORDINATOR.id }],
    ['cancelled', { status: 'cancelled' }],
  ])(
    'keeps a %s order listed as under gas after the rejection',
    async (_name, changes) => {
      const { server, restartApp } = await renderTreatmentRecord(workOrder);
      await fillInProduct('3');
      server.updateWorkOrder(workOrder.id, changes);
      await pressButton('Save');
      await screen.findByText('1 change did not go through.');
      await advanceTime(0);

      await restartApp();
      await pressButton(/FUM-1/);

      expect(await screen.findByText(/^Under gas for/)).toBeOnTheScreen();
    },
  );

  test('warns of gas before a rejected fumigant is dismissed', async () => {
    const { server } = await renderTreatmentRecord(workOrder);
    await fillInProduct('3');
    server.updateWorkOrder(workOrder.id, { status: 'cancelled' });
    await pressButton('Save');
    await screen.findByText('1 change did not go through.');
    await pressButton(/See why/);

    await pressButton('Dismiss');

    expect(screen.getByText(/site may be under gas/)).toBeOnTheScreen();
  });

  test('refuses an amount of 0', async () => {
    await renderTreatmentRecord(workOrder);
    await fillInProduct('0');

    await pressButton('Save');

    expect(screen.getByText(/^Enter an amount above 0/)).toBeOnTheScreen();
  });

  test('refuses a time in the future', async () => {
    await renderTreatmentRecord(workOrder);
    await fillInProduct('3');
    await pickDate('Applied', '2027-01-08 10:00');

    await pressButton('Save');

    expect(
      screen.getByText('Choose a time that is not in the future.'),
    ).toBeOnTheScreen();
  });

  test('does not offer an archived product', async () => {
    await renderTreatmentRecord(workOrder, [
      buildProduct({ isArchived: true }),
    ]);

    await pressButton('Record a product');

    expect(
      screen.getByText(/^Your branch has no products yet/),
    ).toBeOnTheScreen();
  });

  test('on a pending order offers Start first', async () => {
    await renderTreatmentRecord(buildWorkOrder());

    await pressButton('Record a product');

    expect(screen.getByText('Start this order?')).toBeOnTheScreen();
  });
});

test('deleting the only fumigant ends the gas warning', async () => {
  await renderTreatmentRecord(buildFumigatedOrder());
  await pressButton(/Test tablets/);

  await pressButton('Delete record');
  await pressButton('Delete');

  expect(screen.queryByText(UNDER_GAS_TEXT)).not.toBeOnTheScreen();
});

test('says that a fumigant cannot be deleted after aeration', async () => {
  await renderTreatmentRecord(buildAeratedOrder());

  await pressButton(/Test tablets/);

  expect(screen.getByText(/this record cannot be deleted/)).toBeOnTheScreen();
});

test('starts aeration after confirmation', async () => {
  const workOrder = buildFumigatedOrder();
  const { server } = await renderTreatmentRecord(workOrder);

  await pressButton('Start aeration');
  await pressButton('Start now');

  await waitFor(() =>
    expect(server.getWorkOrder(workOrder.id).aerationStartedAt).not.toBeNull(),
  );
});

describe('the exposure', () => {
  const readings = [
    buildGasReading(400, '06:30'),
    buildGasReading(420, '08:00'),
  ];

  test('shows the hold duration against the target', async () => {
    await renderTreatmentRecord(
      buildFumigatedOrder({ exposureTarget: TARGET, readings }),
    );

    expect(
      screen.getByText('1 h 30 min of 3 h at 300 ppm or more'),
    ).toBeOnTheScreen();
  });

  test('that is not reached yet is a warning before aeration', async () => {
    await renderTreatmentRecord(
      buildFumigatedOrder({ exposureTarget: TARGET, readings }),
    );

    await pressButton('Start aeration');

    expect(screen.getByText(/^Exposure target not reached/)).toBeOnTheScreen();
  });

  test('names a point without readings as the worst', async () => {
    const points = [POINT, buildPoint({ order: 2, label: 'Roof' })];

    await renderTreatmentRecord(
      buildFumigatedOrder({ exposureTarget: TARGET, points, readings }),
    );

    expect(
      screen.getByText('Shortest exposure: Point 2 · Roof'),
    ).toBeOnTheScreen();
  });
});
