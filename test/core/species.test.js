import {
  getCanonicalSpecies,
  listDistinctSpecies,
  searchCatalog,
} from '../../src/core/species';

test.each([
  ['rice WEEVIL', 'Rice weevil'],
  ['  Rice \u00a0weevil ', 'Rice weevil'],
  ['sitophilus oryzae', 'Rice weevil'],
  ['Brown rat', 'Norway rat'],
  [' no  pests', 'No pests'],
  [' Stone  marten ', 'Stone marten'],
])('names "%s" as "%s"', (text, expectedName) => {
  expect(getCanonicalSpecies(text)).toBe(expectedName);
});

test.each([
  ['rice wevil', 'Rice weevil'],
  ['blattella', 'German cockroach'],
  ['woodworm', 'Common furniture beetle'],
  [' house  mouse ', 'House mouse'],
])('ranks the match of "%s" first', (query, expectedSpecies) => {
  expect(searchCatalog(query)[0].species).toBe(expectedSpecies);
});

test.each(['rat', 'ant', 'moth', 'fly'])(
  'ranks a species that is a %s first',
  query => {
    expect(searchCatalog(query)[0].species).toMatch(new RegExp(` ${query}$`));
  },
);

test('shows the scientific name when it is what matched', () => {
  expect(searchCatalog('plodia')[0].label).toBe(
    'Indian meal moth (Plodia interpunctella)',
  );
});

test('lists each species once and leaves out "No pests"', () => {
  const names = ['Mus musculus', 'No pests', 'Marten', 'house mouse', 'MARTEN'];

  expect(listDistinctSpecies(names)).toEqual(['House mouse', 'Marten']);
});
