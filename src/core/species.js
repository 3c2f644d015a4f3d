import Fuse from 'fuse.js';
import { groupByKey } from '../utils/arrays';
import PEST_CATALOG from './pestCatalog.json';

/** The species of the level 0 entry that marks a point as checked and clean. */
export const NO_PESTS_SPECIES = 'No pests';

const MAX_MATCH_COUNT = 8;

const catalogIndex = new Fuse(PEST_CATALOG, {
  keys: [{ name: 'commonName', weight: 2 }, 'alias', 'scientificName'],
  includeMatches: true,
  ignoreLocation: true,
  threshold: 0.3,
});

const canonicalNames = new Map([
  [NO_PESTS_SPECIES.toLowerCase(), NO_PESTS_SPECIES],
  ...PEST_CATALOG.flatMap(pest =>
    Object.values(pest).map(name => [name.toLowerCase(), pest.commonName]),
  ),
]);

function normalizeText(text) {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns the catalog's common name for `text`, or else `text` without stray spaces. */
export function getCanonicalSpecies(text) {
  const name = normalizeText(text);
  return canonicalNames.get(name.toLowerCase()) ?? name;
}

/** Returns a key that is equal for every spelling and catalog name of one species. */
export function getSpeciesKey(text) {
  return getCanonicalSpecies(text).toLowerCase();
}

export function isNoPests(species) {
  return getCanonicalSpecies(species) === NO_PESTS_SPECIES;
}

/** Returns the canonical name of each species in `names` once, in order, without NO_PESTS_SPECIES. */
export function listDistinctSpecies(names) {
  const pestNames = [...new Set(names)].filter(name => !isNoPests(name));
  return [...groupByKey(pestNames, getSpeciesKey).values()].map(([name]) =>
    getCanonicalSpecies(name),
  );
}

/**
 * Returns the best fuzzy matches first. `label` includes the name that matched `query`.
 *
 * @returns {{ species: string, label: string }[]}
 */
export function searchCatalog(query) {
  return catalogIndex
    .search(normalizeText(query), { limit: MAX_MATCH_COUNT })
    .map(({ item: { commonName }, matches: [match] }) => ({
      species: commonName,
      label:
        match.key === 'commonName'
          ? commonName
          : `${commonName} (${match.value})`,
    }));
}
