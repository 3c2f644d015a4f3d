import { createSelector } from '@reduxjs/toolkit';
import { BRANCH_SCOPE, listVisibleMutations } from '../core/outboxRules';
import { buildReferenceDataView } from '../core/referenceDataView';
import { findById } from '../utils/arrays';
import { selectScopeEntries } from './outboxSelectors';

const EMPTY_REFERENCE_DATA = {
  branch: null,
  users: [],
  licenses: [],
  treatmentTypes: [],
  treatmentProfiles: [],
  devices: [],
  products: [],
};

/** Includes queued edits. `branch` is null until the first pull. */
export const selectReferenceData = createSelector(
  [
    state => state.serverData.referenceData,
    state => selectScopeEntries(state, BRANCH_SCOPE),
  ],
  (referenceData, entries) =>
    buildReferenceDataView(
      referenceData ?? EMPTY_REFERENCE_DATA,
      listVisibleMutations(entries),
    ),
);

/** @returns {import('../api/schema').User} */
export function selectUser(state) {
  return (
    findById(selectReferenceData(state).users, state.signedInUser.id) ??
    state.signedInUser
  );
}
