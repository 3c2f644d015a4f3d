import { getScope } from '../../core/outboxRules';
import { groupByKey } from '../../utils/arrays';

const SECTION_TITLES = {
  rejected: 'Not accepted',
  failed: 'Failed photos',
  pending: 'Waiting',
};

function buildEntryRow(entry) {
  return { type: 'entry', key: entry.mutation.mutationId, entry };
}

/** Several rejected entries of one work order follow a row that acts on them all. */
function buildRejectedRows(entries) {
  const groups = groupByKey(entries, entry => getScope(entry.mutation));
  return [...groups].flatMap(([scope, group]) => {
    const rows = group.map(buildEntryRow);
    return group.length > 1
      ? [{ type: 'group', key: scope, entries: group }, ...rows]
      : rows;
  });
}

/** Returns a title row per entry state, each followed by the rows of its entries. */
export function buildSyncRows(entries) {
  return Object.entries(SECTION_TITLES).flatMap(([state, title]) => {
    const section = entries.filter(entry => entry.state === state);
    if (section.length === 0) {
      return [];
    }
    const rows =
      state === 'rejected'
        ? buildRejectedRows(section)
        : section.map(buildEntryRow);
    return [
      { type: 'title', key: state, title: `${title} (${section.length})` },
      ...rows,
    ];
  });
}
