import { useState } from 'react';

/**
 * Filters out the points that were checked when the filter was applied. A point that is checked
 * afterwards stays, so that the next row does not move to where a second tap lands.
 *
 * @param {import('../../core/points').PointSummary[]} summaries
 */
const useUncheckedFilter = summaries => {
  const [hiddenIds, setHiddenIds] = useState(null);
  const checkedIds = summaries
    .filter(summary => summary.isChecked)
    .map(summary => summary.point.id);

  return {
    visibleSummaries: summaries.filter(
      ({ point, isChecked }) => !isChecked || !hiddenIds?.has(point.id),
    ),
    uncheckedCount: summaries.length - checkedIds.length,
    isApplied: hiddenIds !== null,
    applyFilter: () => setHiddenIds(new Set(checkedIds)),
    clearFilter: () => setHiddenIds(null),
  };
};

export default useUncheckedFilter;
