import { getSpeciesKey, isNoPests } from './species';

/**
 * Returns what each earlier visit found at `point`, newest first.
 *
 * @param {import('../api/schema').PreviousVisit[]} previousVisits
 * @returns {{ completedAt: string, findings: import('../api/schema').PestFinding[] }[]}
 */
export function listPointVisits(previousVisits, point) {
  return previousVisits.map(({ completedAt, findings }) => ({
    completedAt,
    findings: findings[point.seriesPointId] ?? [],
  }));
}

/** Returns the last visit's highest finding at `point` whose species `pestEntries` lacks there. */
export function findRepeatableFinding({ previousVisits, pestEntries }, point) {
  const [lastVisit] = listPointVisits(previousVisits, point);
  const recordedKeys = pestEntries
    .filter(entry => entry.pointId === point.id)
    .map(entry => getSpeciesKey(entry.species));
  return lastVisit?.findings.find(({ species }) =>
    isNoPests(species)
      ? recordedKeys.length === 0
      : !recordedKeys.includes(getSpeciesKey(species)),
  );
}
