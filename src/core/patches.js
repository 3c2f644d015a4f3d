/**
 * Builds a PATCH body. Each field is dated after its displayed value, so that an edit wins
 * over what the user saw even if the clock is behind.
 *
 * @param {object} values The new values, by field name.
 * @param {Record<string, string> | null} fieldEditedAt The times of the displayed values.
 * @param {number} nowMs The corrected clock.
 */
export function buildPatch(values, fieldEditedAt, nowMs) {
  const patch = {};
  for (const [name, value] of Object.entries(values)) {
    const displayedAt = fieldEditedAt?.[name];
    const editedAtMs = displayedAt
      ? Math.max(nowMs, Date.parse(displayedAt) + 1)
      : nowMs;
    patch[name] = { value, editedAt: new Date(editedAtMs).toISOString() };
  }
  return patch;
}

/** Returns a copy of `record` with the fields of `patch` that are not older than its own. */
export function applyPatch(record, patch) {
  const result = { ...record, fieldEditedAt: { ...record.fieldEditedAt } };
  for (const [name, { value, editedAt }] of Object.entries(patch)) {
    const storedAt = result.fieldEditedAt[name];
    if (!storedAt || Date.parse(editedAt) >= Date.parse(storedAt)) {
      result[name] = value;
      result.fieldEditedAt[name] = editedAt;
    }
  }
  return result;
}
