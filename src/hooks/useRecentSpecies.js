import { useState } from 'react';
import { listDistinctSpecies } from '../core/species';
import useSession from './useSession';

const MAX_RECENT_SPECIES_COUNT = 8;
const COMMON_SPECIES = [
  'House mouse',
  'Norway rat',
  'German cockroach',
  'Rice weevil',
  'Indian meal moth',
];

function listLeadingSpecies(names) {
  return listDistinctSpecies(names).slice(0, MAX_RECENT_SPECIES_COUNT);
}

/**
 * Returns the species to suggest, and a function that saves one as the most recent. The user's own
 * come first, then the site's, then common ones. The list is fixed while the caller is mounted.
 *
 * @returns {[string[], (species: string) => Promise<void>]}
 */
const useRecentSpecies = ({ pestEntries, previousVisits }) => {
  const { store, savePreference } = useSession();
  const getSavedSpecies = () =>
    store.getState().localData.preferences.recentSpecies ?? [];

  const [recentSpecies] = useState(() => {
    const lastFindings = Object.values(
      previousVisits[0]?.findings ?? {},
    ).flat();
    const siteSpecies = [...pestEntries.toReversed(), ...lastFindings].map(
      finding => finding.species,
    );
    return listLeadingSpecies([
      ...getSavedSpecies(),
      ...siteSpecies,
      ...COMMON_SPECIES,
    ]);
  });

  const saveRecentSpecies = species =>
    savePreference(
      'recentSpecies',
      listLeadingSpecies([species, ...getSavedSpecies()]),
    );

  return [recentSpecies, saveRecentSpecies];
};

export default useRecentSpecies;
