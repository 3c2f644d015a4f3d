import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import Touchscreen from './support/Touchscreen';

// An L shape of 132 m² on the default plan of 20 × 15 m.
const CORNERS_M = [
  [2, 1],
  [14, 1],
  [14, 8],
  [10, 8],
  [10, 14],
  [2, 14],
];

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function shiftLocation({ x, y }, offsetX) {
  return { x: x + offsetX, y };
}

/** Waits for the markers to be positioned, which happens in an animation frame. */
function waitForFrames(page) {
  return page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
}

/** Measures the plan on screen with a rectangle, and returns a function from meters to pixels. */
async function measurePlan(phone) {
  await phone.pressButton('Rectangle');
  await phone.getByText('300 m²').waitFor();
  await waitForFrames(phone.page);
  const topLeft = await getCenter(phone.app.getByTestId('plan-item-vertex-0'));
  const topRight = await getCenter(phone.app.getByTestId('plan-item-vertex-1'));
  await phone.pressButton('Undo');
  await phone.getByText('Draw the outline').waitFor();
  const scale = (topRight.x - topLeft.x) / 20;
  return (xM, yM) => ({ x: topLeft.x + xM * scale, y: topLeft.y + yM * scale });
}

test('a technician draws a site by touch and completes the order', async ({
  phone,
  branch,
}) => {
  const technician = await branch.addTechnician();
  const workOrder = await branch.addWorkOrder(technician, {
    treatmentTypeName: 'Monitoring visit',
  });
  await phone.signInWithCode(technician.email);
  await phone.openWorkOrder(workOrder.clientName);
  await phone.pressButton('Start');
  await phone.openTab('Plan');
  await phone.pressButton('Draw the plan');
  const touchscreen = await Touchscreen.attach(phone.page);
  const getLocation = await measurePlan(phone);
  const marker = phone.app
    .getByTestId('plan-markers')
    .getByText('1', { exact: true });

  await test.step('draws the outline', async () => {
    for (const [xM, yM] of CORNERS_M) {
      await touchscreen.tapAt(getLocation(xM, yM));
    }
    await expect(phone.getByText('132 m²')).toBeVisible();
    await phone.pressButton('Copy to Site');
  });

  await test.step('zooms about the midpoint of two fingers and places a point there', async () => {
    const midpoint = getLocation(8, 6);
    await phone.getByRole('radio', 'Add point').click();
    await touchscreen.dragFingers(
      { from: shiftLocation(midpoint, -30), to: shiftLocation(midpoint, -110) },
      { from: shiftLocation(midpoint, 30), to: shiftLocation(midpoint, 110) },
    );
    await expect(phone.app.getByText('2 m', { exact: true })).toBeVisible();
    await touchscreen.tapAt(midpoint);
    await expect
      .poll(async () => (await branch.getSnapshot(workOrder)).points)
      .toMatchObject([
        { x: expect.closeTo(0.4, 1), y: expect.closeTo(0.4, 1) },
      ]);
  });

  await test.step('drags the point and records a pest', async () => {
    const from = await getCenter(marker);
    const to = shiftLocation(from, 90);
    await touchscreen.dragFingers({ from, to });
    await expect
      .poll(async () => (await branch.getSnapshot(workOrder)).points[0].x)
      .toBeGreaterThan(0.45);
    expect((await getCenter(marker)).x).toBeCloseTo(to.x, 0);
    await touchscreen.tapAt(to);
    await phone.pressButton('Add pest');
    await phone.enterText('Species', 'Rice weevil');
    await phone.getByRole('radio', '3 High').click();
    await phone.pressButton('Save');
    await expect(phone.getByText('Rice weevil, high')).toBeVisible();
  });

  await test.step('adds a photo and completes', async () => {
    await phone.pressButton('Plan options');
    await phone.pressButton(/^Background photo/);
    await phone.pressButton('New photo');
    await phone.pressButton('Take photo');
    await phone.pressButton('Shutter');
    await expect(phone.app.getByTestId('plan-background')).toBeVisible();
    await phone.getByRole('radio', 'Select').click();
    await phone.completeOrder();
  });

  await expect
    .poll(() => branch.getSnapshot(workOrder))
    .toMatchObject({
      status: 'completed',
      siteData: { areaM2: 132 },
      pestEntries: [{ species: 'Rice weevil', level: 3 }],
    });
});
