import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_PEST_ENTRY_COUNT } from '../../src/core/limits';
import { buildPestEntry, buildPoint } from '../support/factories';
import {
  buildPreviousVisit,
  POINT,
  renderPestEntrySheet,
} from '../support/pointScreens';
import { enterText, pressButton, pressElement } from '../support/renderApp';

async function fillForm(species) {
  await enterText('Species', species);
  await pressElement('radio', '2 Medium');
}

async function savePest(species) {
  await fillForm(species);
  await pressButton('Save');
}

test('records a recent species with a level in four taps', async () => {
  const secondPoint = buildPoint({ order: 2 });
  const { syncWorkOrder } = await renderPestEntrySheet({
    points: [POINT, secondPoint],
  });
  await savePest('Stone marten');

  await pressButton('Add pest at point 2');
  await pressElement('checkbox', 'Stone marten');
  await pressElement('radio', '4 Severe');
  await pressButton('Save');

  const { pestEntries } = await syncWorkOrder();
  expect(pestEntries[1]).toMatchObject({
    pointId: secondPoint.id,
    species: 'Stone marten',
    level: 4,
  });
});

test('fills in a species from a misspelled search', async () => {
  await renderPestEntrySheet();

  await enterText('Species', 'kapra');
  await pressElement('checkbox', 'Khapra beetle');

  expect(screen.getByLabelText('Species')).toHaveDisplayValue('Khapra beetle');
});

test('saves a scientific name as the common name', async () => {
  const { syncWorkOrder } = await renderPestEntrySheet();

  await savePest(' mus  Musculus ');

  const { pestEntries } = await syncWorkOrder();
  expect(pestEntries).toMatchObject([{ species: 'House mouse' }]);
});

test.each([
  ['blank', '  ', 'Choose a species or type its name.'],
  ['too long', 'x'.repeat(81), 'Shorten this to 80 characters.'],
])('explains a species that is %s', async (_, species, expectedMessage) => {
  await renderPestEntrySheet();

  await savePest(species);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('records one entry for a double tap on Save', async () => {
  const { syncWorkOrder } = await renderPestEntrySheet();
  await fillForm('Rice weevil');

  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  fireEvent.press(button);

  expect((await syncWorkOrder()).pestEntries).toHaveLength(1);
});

test('replaces "No pests" when a pest is found after all', async () => {
  const { syncWorkOrder } = await renderPestEntrySheet({
    pestEntries: [
      buildPestEntry({ pointId: POINT.id, species: 'No pests', level: 0 }),
    ],
  });

  await savePest('Rice weevil');

  const { pestEntries } = await syncWorkOrder();
  expect(pestEntries).toMatchObject([{ species: 'Rice weevil' }]);
});

test('names the limit and keeps the form when the order is full', async () => {
  await renderPestEntrySheet({
    pestEntries: Array.from({ length: MAX_PEST_ENTRY_COUNT }, () =>
      buildPestEntry({ pointId: POINT.id }),
    ),
  });

  await savePest('Grain mite');

  expect(screen.getByText(/can have \d+ pest entries/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Species')).toHaveDisplayValue('Grain mite');
});

test('keeps typed text when the user declines to discard it', async () => {
  await renderPestEntrySheet();
  await enterText('Note (optional)', 'Under the belt');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Under the belt')).toBeOnTheScreen();
});

test('"Same as last visit" fills in the form without saving', async () => {
  const { syncWorkOrder } = await renderPestEntrySheet({
    previousVisits: [buildPreviousVisit([{ species: 'Roof rat', level: 3 }])],
  });

  await pressButton('Same as last visit');

  expect(screen.getByLabelText('Species')).toHaveDisplayValue('Roof rat');
  expect(screen.getByRole('radio', { name: '3 High' })).toBeChecked();
  expect((await syncWorkOrder()).pestEntries).toEqual([]);
});
