import { buildEmptySnapshot } from '../../core/emptySnapshot';
import { isPending, listVisibleMutations } from '../../core/outboxRules';
import { matchesOrderQuery } from '../../core/workOrderQuery';
import { buildWorkOrderView } from '../../core/workOrderView';
import { sortByTime } from '../../utils/dates';

/**
 * Applies outbox `entries` to the newer of a listed `summary` and a pulled `snapshot`. Either can
 * be absent. Returns null for a work order that this phone knows only by its edits.
 */
export function buildOrderRow({ summary, snapshot, entries = [] }) {
  const isSnapshotCurrent =
    !summary ||
    (snapshot &&
      Date.parse(snapshot.updatedAt) >= Date.parse(summary.updatedAt));
  const view = buildWorkOrderView(
    isSnapshotCurrent ? snapshot : buildEmptySnapshot(summary),
    listVisibleMutations(entries),
  );
  return view && { ...view, isWaiting: entries.some(isPending) };
}

/**
 * Returns the server's `summaries` for `query` as they will be once the server has this phone's
 * edits of `editedIds`. Work orders that have no code yet come first.
 */
export function listOrderRows({
  summaries,
  query,
  editedIds,
  snapshots,
  outbox,
}) {
  const rowsById = new Map(summaries.map(summary => [summary.id, summary]));
  for (const id of editedIds) {
    const summary = rowsById.get(id);
    const row = buildOrderRow({
      summary,
      snapshot: snapshots[id],
      entries: outbox[id],
    });
    const canBeListed = row && (summary || !query.attention);
    if (canBeListed && matchesEditedRow(row, summary, query)) {
      rowsById.set(id, row);
    } else {
      rowsById.delete(id);
    }
  }

  const rows = [...rowsById.values()];
  if (query.attention) {
    return rows;
  }
  return [
    ...rows.filter(row => !row.code),
    ...sortByTime(
      rows.filter(row => row.code),
      'scheduledAt',
      query.direction,
    ),
  ];
}

/** The server's search folds more letters, such as ø and ß, so its match is kept. */
function matchesEditedRow(row, summary, query) {
  return matchesOrderQuery(row, summary ? { ...query, search: '' } : query);
}
