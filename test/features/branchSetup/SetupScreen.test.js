import { screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  selectOption,
} from '../../support/renderApp';
import { renderBranch, waitForSync } from '../../support/renderBranch';

async function openSetupRow(name, serverData) {
  const app = await renderBranch('Setup', serverData);
  await pressButton(name);
  return app;
}

async function createTypeWithTarget(amount, unitLabel) {
  await pressButton('New treatment type');
  await enterText('Name', 'Silo heat');
  await selectOption('Exposure target', 'Temperature');
  await enterText('At least', '56,5');
  await enterText('Held for', amount);
  await pressElement('radio', unitLabel);
  await pressButton('Save treatment type');
}

test('saves a time zone that was found by its city', async () => {
  const { server } = await openSetupRow(/Branch details/);
  await pressButton(/^Time zone:/);
  await enterText('Search by city', 'são paulo');
  await pressElement('radio', /Sao Paulo/);

  await pressButton('Save details');

  expect(server.data.branch.timeZone).toBe('America/Sao_Paulo');
});

test.each([
  ['', 'Enter the number of years.'],
  ['2.5', 'Enter a whole number.'],
  ['31', 'Enter a number from 1 to 30.'],
])('refuses the retention period "%s"', async (text, expectedMessage) => {
  await openSetupRow(/Branch details/);
  await enterText('Retention period', text);

  await pressButton('Save details');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('creates a treatment type with its requirements and devices', async () => {
  const { server } = await openSetupRow(/Treatment types/, {
    treatmentTypes: [],
  });
  await pressButton('New treatment type');
  await enterText('Name', 'Silo fumigation');
  await pressElement('checkbox', /A plan/);
  await pressElement('checkbox', /Gas meter/);

  await pressButton('Save treatment type');

  expect(server.data.treatmentTypes).toMatchObject([
    {
      name: 'Silo fumigation',
      requiresPlan: true,
      requiresProduct: false,
      deviceTypes: ['gas_meter'],
    },
  ]);
});

test.each([
  ['1,5', 'Hours', 90],
  ['2000', 'Minutes', 2000],
  ['7', 'Days', 10080],
])(
  'saves an exposure target of %s %s as durationMin=%i',
  async (amount, unitLabel, durationMin) => {
    const { server } = await openSetupRow(/Treatment types/, {
      treatmentTypes: [],
    });

    await createTypeWithTarget(amount, unitLabel);

    expect(server.data.treatmentTypes[0].exposureTarget).toEqual({
      quantity: 'temperature',
      unit: '°C',
      threshold: 56.5,
      durationMin,
    });
  },
);

test('refuses an exposure target of 61 days', async () => {
  await openSetupRow(/Treatment types/);

  await createTypeWithTarget('61', 'Days');

  expect(screen.getByText(/from 1 minute to 60 days/)).toBeOnTheScreen();
});

test('does not offer an archived treatment type for a new order', async () => {
  await openSetupRow(/Treatment types/);
  await pressButton(/Heat treatment/);
  await pressElement('checkbox', /Archived/);
  await pressButton('Save treatment type');
  await waitForSync();

  await pressButton('Back');
  await openTab('Orders');
  await pressButton('New order');
  await pressButton(/^Treatment:/);

  expect(await screen.findByRole('radio')).toHaveTextContent(
    /General inspection/,
  );
});

test('lists a new treatment profile with its parameters', async () => {
  await openSetupRow(/Treatment profiles/);
  await pressButton('New profile');
  await enterText('Name', 'Bed bug heat');
  await enterText('Setpoint', '56');
  await enterText('Duration', '3');

  await pressButton('Save profile');

  expect(await screen.findByText(/^56 °C for/)).toBeOnTheScreen();
});
