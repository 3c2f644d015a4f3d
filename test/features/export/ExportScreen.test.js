import { screen } from '@testing-library/react-native';
import {
  pickDate,
  pressButton,
  pressElement,
  selectOption,
} from '../../support/renderApp';
import { renderBranch } from '../../support/renderBranch';

async function renderExport() {
  const app = await renderBranch('Setup');
  await pressButton(/Export/);
  return app;
}

test('shares the chosen records of the chosen dates', async () => {
  const { services } = await renderExport();
  const openShareSheet = jest.spyOn(services.share, 'openShareSheet');
  await selectOption('Records', /Readings/);
  await pressElement('checkbox', 'Last month');

  await pressButton('Share CSV file');

  expect(openShareSheet).toHaveBeenCalledWith({
    fileName: 'readings-2026-12-01-to-2026-12-31.csv',
    mimeType: 'text/csv',
  });
});

test('refuses a range that ends before it starts', async () => {
  await renderExport();

  await pickDate('To', '2026-12-31');

  expect(screen.getByRole('button', { name: 'Share CSV file' })).toBeDisabled();
});
