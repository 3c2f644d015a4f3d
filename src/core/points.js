import { groupByKey } from '../utils/arrays';
import { sortByTime } from '../utils/dates';
import { generateId } from '../utils/ids';
import { joinDetails } from '../utils/text';
import { describePests, getHighestLevel } from './pestEntries';
import { formatReading } from './quantities';

/**
 * @typedef {object} PointSummary
 * @property {import('../api/schema').MeasurementPoint} point
 * @property {import('../api/schema').Reading[]} readings
 * @property {import('../api/schema').PestEntry[]} pestEntries
 * @property {number | null} level The highest pest level. Null without pest entries.
 * @property {boolean} isChecked Whether the point has a reading or a pest entry.
 */

/** Returns "Point 5" or "Point 5 · Intake pit". */
export function formatPointName({ order, label }) {
  return joinDetails([`Point ${order}`, label]);
}

/** Returns "Intake pit" or "Point 5", for use beside a marker that shows the number. */
export function formatShortPointName(point) {
  return point.label || formatPointName(point);
}

/** @returns {PointSummary[]} By point number. */
export function summarizePoints({ points, readings, pestEntries }) {
  const readingsByPoint = groupByKey(readings, reading => reading.pointId);
  const entriesByPoint = groupByKey(pestEntries, entry => entry.pointId);
  return points
    .map(point => {
      const pointEntries = entriesByPoint.get(point.id) ?? [];
      return {
        point,
        readings: readingsByPoint.get(point.id) ?? [],
        pestEntries: pointEntries,
        level: getHighestLevel(pointEntries),
        isChecked:
          readingsByPoint.has(point.id) || entriesByPoint.has(point.id),
      };
    })
    .sort((a, b) => a.point.order - b.point.order);
}

/**
 * Returns the latest reading and the pests, such as "412 ppm PH₃ · Rice weevil, severe".
 *
 * @param {PointSummary} summary
 */
export function describeFindings({ readings, pestEntries }) {
  const [latestReading] = sortByTime(readings, 'takenAt', 'descending');
  const description = joinDetails([
    latestReading && formatReading(latestReading),
    describePests(pestEntries),
  ]);
  return description || 'Not checked yet';
}

/**
 * Returns the edit that adds a point with the next number. Its id is `payload.id`.
 *
 * @returns {import('../controllers/editController').Edit}
 */
export function buildPointEdit({
  workOrderId,
  points,
  label = '',
  x = null,
  y = null,
}) {
  const id = generateId();
  const order = Math.max(0, ...points.map(point => point.order)) + 1;
  return {
    type: 'point.create',
    workOrderId,
    payload: { id, label, x, y, order },
    localFields: {
      planId: x === null ? null : workOrderId,
      seriesPointId: id,
      fieldEditedAt: null,
    },
  };
}
