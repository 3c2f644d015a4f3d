import { groupByKey } from '../utils/arrays';
import { joinDetails } from '../utils/text';
import {
  MAX_PEST_LEVEL,
  MAX_PEST_NOTE_LENGTH,
  MAX_SPECIES_LENGTH,
} from './limits';
import {
  getCanonicalSpecies,
  getSpeciesKey,
  isNoPests,
  NO_PESTS_SPECIES,
} from './species';
import { buildTextRules } from './textRules';

/** Indexed by pest level. */
export const PEST_LEVEL_LABELS = ['None', 'Low', 'Medium', 'High', 'Severe'];

/** The react-hook-form rules of the pest entry form. */
export const PEST_ENTRY_RULES = {
  species: buildTextRules({
    maxLength: MAX_SPECIES_LENGTH,
    requiredMessage: 'Choose a species or type its name.',
  }),
  level: { validate: validateLevel },
  note: buildTextRules({ maxLength: MAX_PEST_NOTE_LENGTH }),
};

function validateLevel(level, { species }) {
  if (!Number.isInteger(level) || level < 0 || level > MAX_PEST_LEVEL) {
    return `Choose a level from 0 to ${MAX_PEST_LEVEL}.`;
  }
  if (level > 0 && isNoPests(species)) {
    return `Choose level 0 for “${NO_PESTS_SPECIES}”, or name the species.`;
  }
  return true;
}

/**
 * Returns one item per species, highest level first, without NO_PESTS_SPECIES.
 *
 * @returns {{ species: string, level: number, pointCount: number }[]} `level` is the highest
 *   level, and `pointCount` counts the points with a level above 0.
 */
export function summarizeSpecies(pestEntries) {
  const groups = groupByKey(pestEntries, entry => getSpeciesKey(entry.species));
  groups.delete(getSpeciesKey(NO_PESTS_SPECIES));
  return [...groups.values()]
    .map(entries => ({
      species: getCanonicalSpecies(entries[0].species),
      level: getHighestLevel(entries),
      pointCount: new Set(
        entries.filter(entry => entry.level > 0).map(entry => entry.pointId),
      ).size,
    }))
    .sort((a, b) => b.level - a.level || b.pointCount - a.pointCount);
}

/** Returns null if `findings` is empty. */
export function getHighestLevel(findings) {
  return findings.length > 0
    ? Math.max(...findings.map(finding => finding.level))
    : null;
}

export function describeLevel(level) {
  return level === null ? 'no entry' : `level ${level}`;
}

/** Returns "Rice weevil, severe · Grain mite, low", "No pests", or "" if `findings` is empty. */
export function describePests(findings) {
  if (findings.length === 0) {
    return '';
  }
  const descriptions = summarizeSpecies(findings).map(
    ({ species, level }) =>
      `${species}, ${PEST_LEVEL_LABELS[level].toLowerCase()}`,
  );
  return joinDetails(descriptions) || NO_PESTS_SPECIES;
}
