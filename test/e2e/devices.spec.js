import { expect } from '@playwright/test';
import { test } from './support/fixtures';

async function openScanner({ branch, phone }, treatmentTypeName) {
  const technician = await branch.addTechnician();
  const workOrder = await branch.addWorkOrder(technician, {
    treatmentTypeName,
  });
  await phone.signInWithCode(technician.email);
  await phone.openWorkOrder(workOrder.clientName);
  await phone.openTab('Devices');
  await phone.pressButton('Scan QR');
  return workOrder;
}

test('pairs a meter with a non-ASCII serial and saves a stabilized reading', async ({
  branch,
  phone,
}) => {
  const workOrder = await openScanner({ branch, phone }, 'General inspection');

  await phone.enterText(
    'Simulated QR text',
    'DEV1|thermo_hygrometer|Gerät-№7|TH-5521',
  );
  await phone.pressButton('Scan text');
  await phone.pressButton('Take reading');
  await phone.pressButton(/No point chosen/);
  await phone.enterText('Name', 'Loading dock');
  await phone.pressButton('Save');
  await phone.pressButton('Measure');
  await phone.getByText('Stable').waitFor();
  await phone.pressButton('Save');

  const listReadings = async () =>
    (await branch.getSnapshot(workOrder)).readings.sort(
      (a, b) => a.value - b.value,
    );
  await expect.poll(listReadings).toMatchObject([
    { mode: 'stabilized', value: 21.5, unit: '°C' },
    { mode: 'stabilized', value: 54, unit: '%' },
  ]);
});

test('runs a treatment to its end', async ({ branch, phone }) => {
  const workOrder = await openScanner({ branch, phone }, 'Heat treatment');

  await phone.getByRole('checkbox', 'TU-0093').click();
  await phone.pressButton('Start treatment');
  await phone.getByRole('radio', /Bed bug heat/).click();
  await phone.pressButton('Start the order');
  await phone.pressButton('Launch');
  await phone.pressButton('Launch now');
  await phone.getByText('Running').waitFor();
  await phone.setConditions({ finishTreatment: true });

  await expect
    .poll(async () => (await branch.getSnapshot(workOrder)).treatmentRuns)
    .toMatchObject([
      {
        state: 'finished',
        endReason: null,
        params: { durationMin: 180, setpoint: 56, unit: '°C' },
      },
    ]);
});
