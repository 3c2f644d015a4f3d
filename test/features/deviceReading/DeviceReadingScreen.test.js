import { screen, waitFor } from '@testing-library/react-native';
import { STABILIZATION_TIMEOUT_MS } from '../../../src/controllers/devices/measurement';
import ReadingTargetCard from '../../../src/features/deviceReading/controls/ReadingTargetCard';
import { listCommandNames } from '../../support/devices';
import { renderDeviceReading } from '../../support/deviceScreens';
import { buildPoint, NOW } from '../../support/factories';
import {
  buildAeratedOrder,
  buildFumigatedOrder,
  buildGasReading,
} from '../../support/fumigation';
import {
  advanceTime,
  enterText,
  pressButton,
  pressElement,
} from '../../support/renderApp';

// Counts the renders of a sibling of the live reading, and so also those of the screen.
jest.mock(
  '../../../src/features/deviceReading/controls/ReadingTargetCard',
  () =>
    jest.fn(
      jest.requireActual(
        '../../../src/features/deviceReading/controls/ReadingTargetCard',
      ).default,
    ),
);

async function measureValues(fakeDevice, values) {
  fakeDevice.scriptSamples(values);
  await pressButton('Measure');
  await advanceTime(1000 * values.length + 2000);
}

test('a live sample renders only the reading', async () => {
  const { fakeDevice } = await renderDeviceReading();
  fakeDevice.scriptSamples([5, 0.304]);
  await pressButton('Measure');
  await advanceTime(1000);
  ReadingTargetCard.mockClear();

  await advanceTime(1000);

  expect(screen.getByText('0.304')).toBeOnTheScreen();
  expect(ReadingTargetCard).not.toHaveBeenCalled();
});

test('a round takes two taps for each point', async () => {
  const { fakeDevice, workOrder, getSnapshot } = await renderDeviceReading();
  await pressElement('radio', 'Instant');

  await measureValues(fakeDevice, [400]);
  await pressButton('Save and next point');
  await measureValues(fakeDevice, [0.2]);
  await pressButton('Save');

  await waitFor(() =>
    expect(getSnapshot().readings).toMatchObject([
      { pointId: workOrder.points[0].id, value: 400 },
      { pointId: workOrder.points[1].id, value: 0.2 },
    ]),
  );
});

test('finds a point among 200 by its number', async () => {
  const points = Array.from({ length: 200 }, (_, index) =>
    buildPoint({ order: index + 1 }),
  );
  await renderDeviceReading({ points });
  await pressButton(/Point 1/);

  await enterText('Number or name', '187');
  await pressElement('radio', /Point 187/);

  expect(screen.getByRole('button', { name: /Point 187/ })).toBeOnTheScreen();
});

test('says "Still rising" for a slow ramp and offers to measure again', async () => {
  const { fakeDevice } = await renderDeviceReading();

  await measureValues(
    fakeDevice,
    Array.from({ length: 10 }, (_, index) => 400 + index),
  );

  expect(screen.getByText('404.5')).toBeOnTheScreen();
  expect(screen.getByText('Still rising')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Measure again' }),
  ).toBeOnTheScreen();
});

test.each([
  ['live', 2],
  ['stable', 10],
])(
  'warns when a %s value during aeration is above the clearance limit',
  async (_, sampleCount) => {
    const fumigant = { gas: 'PH3', unit: 'ppm', clearanceLimit: 0.3 };
    const { fakeDevice } = await renderDeviceReading({
      aerationStartedAt: NOW,
      productApplications: [{ product: { fumigant }, appliedAt: NOW }],
    });

    await measureValues(fakeDevice, Array(sampleCount).fill(0.304));

    expect(
      screen.getByText('Above the clearance limit of 0.3 ppm.'),
    ).toBeOnTheScreen();
  },
);

test('saves the last value as unstable after 180 s', async () => {
  const { setConditions, getSnapshot } = await renderDeviceReading();
  await setConditions({ isNeverStable: true });
  await pressButton('Measure');
  await advanceTime(STABILIZATION_TIMEOUT_MS);

  await pressButton('Save as unstable');

  await waitFor(() =>
    expect(getSnapshot().readings).toMatchObject([{ isUnstable: true }]),
  );
});

test('shows the code of a device error and nothing to save', async () => {
  const { fakeDevice, setConditions } = await renderDeviceReading();
  await measureValues(fakeDevice, [12]);

  await setConditions({ hasDeviceError: true });
  await advanceTime(1000);

  expect(screen.getByText(/reported error E12/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('stops the stream when the user leaves', async () => {
  const { fakeDevice } = await renderDeviceReading();
  await measureValues(fakeDevice, [12]);

  await pressButton('Back');

  expect(listCommandNames(fakeDevice)).toEqual(['read', 'stop']);
});

test('keeps the screen awake', async () => {
  const { simulator } = await renderDeviceReading();

  expect(simulator.getState().isScreenKeptAwake).toBe(true);
});

test('releases the wake lock when the user leaves', async () => {
  const { simulator } = await renderDeviceReading();

  await pressButton('Back');

  expect(simulator.getState().isScreenKeptAwake).toBe(false);
});

test.each([
  ['button', 'Back'],
  ['radio', 'Instant'],
])('asks before the %s %s discards an unsaved result', async (role, name) => {
  const { fakeDevice } = await renderDeviceReading();
  await measureValues(fakeDevice, Array(10).fill(12));

  await pressElement(role, name);

  expect(screen.getByText('Discard this reading?')).toBeOnTheScreen();
});

test('keeps the result when it cannot be stored', async () => {
  const { fakeDevice, setConditions } = await renderDeviceReading();
  await measureValues(fakeDevice, Array(10).fill(12));
  await setConditions({ isStorageFull: true });

  await pressButton('Save and next point');

  expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('12')).toBeOnTheScreen();
});

test.each([
  ['refuses', 'before', buildFumigatedOrder, /only for its clearance readings/],
  ['saves', 'after', buildAeratedOrder, /^Saved on/],
])(
  '%s the 801st reading %s aeration',
  async (_result, _time, buildOrder, expectedText) => {
    const readings = Array.from({ length: 800 }, () =>
      buildGasReading(400, '06:30'),
    );
    const { fakeDevice } = await renderDeviceReading(buildOrder({ readings }));
    await measureValues(fakeDevice, Array(10).fill(0.1));

    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('saves a typed reading with its instrument', async () => {
  const { getSnapshot } = await renderDeviceReading();
  await pressButton('Type a reading');

  await enterText('Value', '0,25');
  await enterText('Instrument', 'Detector tube');
  await pressButton('Save');

  await waitFor(() =>
    expect(getSnapshot().readings).toMatchObject([
      {
        source: 'manual',
        deviceId: null,
        instrument: 'Detector tube',
        quantity: 'PH3',
        value: 0.25,
      },
    ]),
  );
});

test('a typed reading defaults to the exposure target of the work order', async () => {
  const exposureTarget = {
    quantity: 'CO2',
    unit: '%',
    threshold: 60,
    durationMin: 30,
  };
  await renderDeviceReading({ exposureTarget });

  await pressButton('Type a reading');

  expect(
    screen.getByRole('button', { name: /^Quantity: CO2/ }),
  ).toBeOnTheScreen();
});

test('requires the instrument of a typed reading', async () => {
  await renderDeviceReading();
  await pressButton('Type a reading');

  await enterText('Value', '0.25');
  await pressButton('Save');

  expect(screen.getByText(/Name the instrument/)).toBeOnTheScreen();
});

test('starts a typed reading with the instrument of the last one', async () => {
  await renderDeviceReading();
  await pressButton('Type a reading');
  await enterText('Value', '0.25');
  await enterText('Instrument', 'Detector tube');
  await pressButton('Save and next point');
  await pressButton('Close');

  await pressButton('Type a reading');

  expect(screen.getByLabelText('Instrument')).toHaveDisplayValue(
    'Detector tube',
  );
});
