import { screen, waitFor } from '@testing-library/react-native';
import { FUMIGANT } from '../../support/fumigation';
import { enterText, pressButton, pressElement } from '../../support/renderApp';
import { renderBranch } from '../../support/renderBranch';

async function renderFumigantForm() {
  const app = await renderBranch('Setup');
  await pressButton(/Products/);
  await pressButton('New product');
  await enterText('Name', 'Test tablets');
  await enterText('Active ingredient', 'Test phosphide');
  await enterText('Concentration', '56');
  await enterText('Usual unit', 'kg');
  await pressElement('checkbox', /Fumigant/);
  await enterText('Gas', 'Phosphine');
  return app;
}

test('saves a fumigant’s gas under the name that meters send', async () => {
  const { server } = await renderFumigantForm();
  await enterText('Clearance limit', '0,3');

  await pressButton('Save product');

  await waitFor(() =>
    expect(server.data.products).toMatchObject([
      { fumigant: { gas: 'PH3', clearanceLimit: 0.3, unit: 'ppm' } },
    ]),
  );
});

test('requires the clearance limit of a fumigant', async () => {
  await renderFumigantForm();

  await pressButton('Save product');

  expect(screen.getByText('Enter the limit from the label.')).toBeOnTheScreen();
});

test('ignores the gas fields once Fumigant is unchecked', async () => {
  const { server } = await renderFumigantForm();
  await pressButton('Save product');
  await pressElement('checkbox', /Fumigant/);

  await pressButton('Save product');

  await waitFor(() =>
    expect(server.data.products).toMatchObject([{ fumigant: null }]),
  );
});

test('archives a product', async () => {
  const { server } = await renderBranch('Setup', { products: [FUMIGANT] });
  await pressButton(/Products/);
  await pressButton(/Test tablets/);
  await pressElement('checkbox', /Archived/);

  await pressButton('Save product');

  await waitFor(() => expect(server.data.products[0].isArchived).toBe(true));
});
