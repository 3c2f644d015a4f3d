import {
  describePests,
  PEST_ENTRY_RULES,
  summarizeSpecies,
} from '../../src/core/pestEntries';

test('counts every spelling of a species as one, at its highest level', () => {
  const pestEntries = [
    { pointId: 'a', species: 'rice  weevil ', level: 1 },
    { pointId: 'a', species: 'Rice weevil', level: 2 },
    { pointId: 'b', species: 'Sitophilus oryzae', level: 4 },
  ];

  expect(summarizeSpecies(pestEntries)).toEqual([
    { species: 'Rice weevil', level: 4, pointCount: 2 },
  ]);
});

test('does not count a point where the species is at level 0', () => {
  const pestEntries = [{ pointId: 'a', species: 'Rice weevil', level: 0 }];

  expect(summarizeSpecies(pestEntries)[0].pointCount).toBe(0);
});

test('leaves "No pests" out of the summary', () => {
  expect(summarizeSpecies([{ species: 'no pests', level: 0 }])).toEqual([]);
});

test('describes the highest level first', () => {
  const findings = [
    { species: 'Grain mite', level: 1 },
    { species: 'Rice weevil', level: 4 },
  ];

  expect(describePests(findings)).toBe('Rice weevil, severe · Grain mite, low');
});

test.each([null, -1, 1.5, 5])('rejects level %s', level => {
  expect(
    PEST_ENTRY_RULES.level.validate(level, { species: 'Rice weevil' }),
  ).toBe('Choose a level from 0 to 4.');
});

test('rejects "No pests" above level 0', () => {
  expect(PEST_ENTRY_RULES.level.validate(2, { species: 'no pests' })).toMatch(
    /^Choose level 0/,
  );
});
