import { getViewValues } from './viewValues';

/** "Send again" changes the mutationId and nothing else. */
export function isSameEdit(first, second) {
  const serializeEdit = ({ mutationId, ...edit }) => JSON.stringify(edit);
  return serializeEdit(first.mutation) === serializeEdit(second.mutation);
}

/** Remembers every edit that a phone showed as saved, independently of its outbox. */
export function createLedger() {
  /** @type {{ phone: object, mutation: object, displayedValues: object, isReleased?: boolean }[]} */
  const edits = [];

  /** Runs `action`, and records what it adds to the outbox of `phone`. */
  async function recordEdits(phone, action) {
    const displayedValues = getViewValues(phone.getView());
    const oldEntries = phone.getEntries();
    await action();
    for (const entry of phone.getEntries()) {
      if (!oldEntries.some(oldEntry => isSameEdit(oldEntry, entry))) {
        edits.push({ phone, mutation: entry.mutation, displayedValues });
      }
    }
  }

  /** The user gave these up, so the server may or may not have them. */
  function releaseEntries(entries) {
    for (const edit of edits) {
      edit.isReleased ||= entries.some(entry => isSameEdit(entry, edit));
    }
  }

  return { edits, recordEdits, releaseEntries };
}
