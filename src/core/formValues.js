/** Returns the fields of `values` that differ from those of `initialValues`. */
export function pickChangedFields(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  );
}

/** Returns the id to preselect: that of the only record, or null if there is a choice. */
export function getOnlyId(records) {
  return records.length === 1 ? records[0].id : null;
}

/** Turns a table of `{ label }` entries into the options of a SelectField. */
export function listOptions(entriesByValue) {
  return Object.entries(entriesByValue).map(([value, { label }]) => ({
    value,
    label,
  }));
}

/** Returns the setup `records` that can be chosen, by name. An archived one stays if it is `selectedId`. */
export function listSelectableRecords(records, selectedId) {
  return records
    .filter(record => !record.isArchived || record.id === selectedId)
    .sort((a, b) => a.name.localeCompare(b.name));
}
