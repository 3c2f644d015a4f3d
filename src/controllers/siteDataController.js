import { putDrafts } from '../store/localDataSlice';
import { selectDraft, selectWorkOrder } from '../store/workOrderSelectors';
import { createSerialQueue } from '../utils/serialQueue';

/** Saves the site form. A keystroke can take two writes, so keystrokes run one at a time. */
export function createSiteDataController({ store, userStorage, edits }) {
  const runInSeries = createSerialQueue();

  async function writeValue(workOrderId, name, value) {
    const record = selectWorkOrder(store.getState(), workOrderId)?.siteData;
    if (record?.[name] !== value) {
      await edits.saveEdit({
        type: 'siteData.update',
        workOrderId,
        record,
        values: { [name]: value },
      });
    }
  }

  /** An undefined `text` removes the field from the draft. */
  async function writeDraftText(workOrderId, name, text) {
    const { [name]: previousText, ...draft } = selectDraft(
      store.getState(),
      workOrderId,
    );
    if (text === previousText) {
      return;
    }
    if (text !== undefined) {
      draft[name] = text;
    }
    if (Object.keys(draft).length > 0) {
      await userStorage.writeRecords('draft', { [workOrderId]: draft });
    } else {
      await userStorage.removeRecords('draft', [workOrderId]);
    }
    store.dispatch(putDrafts({ [workOrderId]: draft }));
  }

  function saveValue({ workOrderId, name, value }) {
    return runInSeries(async () => {
      await writeValue(workOrderId, name, value);
      await writeDraftText(workOrderId, name, undefined);
    });
  }

  /**
   * Keeps invalid `text` on the phone. Typing "140" has saved 1 and then 14, which the user never
   * meant, so the field returns to `previousValue` if one is given.
   */
  function saveDraft({ workOrderId, name, text, previousValue }) {
    return runInSeries(async () => {
      await writeDraftText(workOrderId, name, text);
      if (previousValue !== undefined) {
        await writeValue(workOrderId, name, previousValue);
      }
    });
  }

  return { saveValue, saveDraft };
}
