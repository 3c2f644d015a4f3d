import { findById } from '../utils/arrays';
import { formatAbsoluteDateTime } from '../utils/dates';
import { formatNumber } from '../utils/numbers';
import { formatCount, joinDetails } from '../utils/text';
import { describeExposureTarget } from './exposureText';
import { describeMutation } from './mutationDescriptions';
import { REPEAT_INTERVALS } from './repeatIntervals';
import { describeRunState } from './treatmentRuns';

const DECISION_VERBS = {
  'lateRecords.add': 'Added',
  'lateRecords.dismiss': 'Dismissed',
};

// By mutation type and patched field. Each takes the new value, the reference data and the patch.
const FIELD_FORMATTERS = {
  'workOrder.update': {
    assigneeId: (id, { users }) =>
      `Assigned to ${findById(users, id)?.displayName ?? 'another technician'}`,
    licenseId: (id, { licenses }) =>
      `License ${findById(licenses, id)?.number || 'changed'}`,
    treatmentTypeId: (id, { treatmentTypes }) =>
      `Treatment: ${findById(treatmentTypes, id)?.name ?? 'changed'}`,
    scheduledAt: instant => `Scheduled for ${formatAbsoluteDateTime(instant)}`,
    clientName: name => `Client: ${name}`,
    addressLabel: address => `Address: ${address}`,
    exposureTarget: target =>
      target ? `Target: ${describeExposureTarget(target)}` : 'Target removed',
    repeatInterval: interval =>
      REPEAT_INTERVALS[interval]?.label ?? 'No longer repeats',
    notes: notes => (notes ? `Notes: ${notes}` : 'Notes cleared'),
  },
  'plan.update': {
    widthM: widthM => `Width: ${formatNumber(widthM)} m`,
    heightM: heightM => `Height: ${formatNumber(heightM)} m`,
    outline: outline => `Outline with ${formatCount(outline.length, 'corner')}`,
    backgroundPhotoId: id => (id ? 'Background set' : 'Background removed'),
  },
  'point.update': {
    label: label => (label ? `Named “${label}”` : 'Name removed'),
    x: () => 'Moved',
  },
  'treatmentRun.update': {
    state: (state, _referenceData, { endReason }) =>
      describeRunState({ state, endReason: endReason?.value }).label,
  },
};

/**
 * Returns the records that `entries` can refer to, by id. A record that is deleted or not added
 * yet is known only from the entry that created it.
 */
export function indexRecords(workOrder, entries) {
  const records = [
    ...entries
      .filter(({ type }) => type.endsWith('.create'))
      .map(entry => entry.payload),
    ...workOrder.points,
    ...workOrder.treatmentRuns,
  ];
  return new Map(records.map(record => [record.id, record]));
}

/**
 * Like describeMutation, with the names of the points, products and people concerned.
 *
 * @param {import('../api/schema').HistoryEntry} entry
 * @param {{ recordsById: Map<string, object>, referenceData: object }} context
 */
export function describeHistoryEntry(entry, context) {
  const { type, payload, recordId } = entry;
  if (type in DECISION_VERBS) {
    const subject = formatCount(payload.recordCount, 'late field record');
    return { title: `${DECISION_VERBS[type]} ${subject}`, detail: '' };
  }

  const { title } = describeMutation(entry);
  const record = context.recordsById.get(recordId);
  const describeTarget = () =>
    record &&
    describePayload(
      { type: type.replace(/\w+$/, 'create'), payload: record },
      context,
    );
  if (type.endsWith('.delete')) {
    return { title, detail: describeTarget() ?? '' };
  }
  if (type in FIELD_FORMATTERS) {
    const changes = Object.entries(FIELD_FORMATTERS[type])
      .filter(([name]) => payload[name])
      .map(([name, formatField]) =>
        formatField(payload[name].value, context.referenceData, payload),
      );
    const hasTarget = type === 'point.update' || type === 'treatmentRun.update';
    return {
      title,
      detail: joinDetails([hasTarget && describeTarget(), ...changes]),
    };
  }
  return { title, detail: describePayload(entry, context) };
}

function describePayload(mutation, { recordsById, referenceData }) {
  const { pointId, productId } = mutation.payload;
  const point = recordsById.get(pointId);
  return joinDetails([
    findById(referenceData.products, productId)?.name,
    describeMutation(mutation).detail,
    point && describeMutation({ type: 'point.create', payload: point }).detail,
  ]);
}
