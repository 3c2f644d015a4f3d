import { splitIntoChunks } from '../utils/arrays';
import CodedError from '../utils/CodedError';

// Android's SQLite allows 999 variables in a statement.
const MAX_BATCH_KEY_COUNT = 500;

export class StorageWriteError extends CodedError {
  constructor(cause) {
    super(
      'storage_write_failed',
      `Phone storage refused a write: ${cause.message}`,
      { cause },
    );
    this.name = 'StorageWriteError';
  }
}

/**
 * One user's records, as JSON under the keys `<userId>:<kind>:<id>`.
 * The kinds are snapshot, cache, outbox, draft and preference.
 */
export function createUserStorage(storage, userId) {
  let isClosed = false;

  function getPrefix(kind) {
    return `${userId}:${kind}:`;
  }

  async function listIds(kind) {
    const prefix = getPrefix(kind);
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  /** Resolves with the records of `kind` by id. A failed read rejects: it is never an empty result. */
  async function readRecords(kind) {
    const prefix = getPrefix(kind);
    const records = {};
    for (const ids of splitIntoChunks(
      await listIds(kind),
      MAX_BATCH_KEY_COUNT,
    )) {
      const values = await storage.getMany(ids.map(id => prefix + id));
      for (const id of ids) {
        if (values[prefix + id] === null) {
          throw new Error(`Storage has no value for its key=${prefix + id}`);
        }
        records[id] = JSON.parse(values[prefix + id]);
      }
    }
    return records;
  }

  async function runWrite(write) {
    if (isClosed) {
      throw new Error(`The storage of userId=${userId} is closed`);
    }
    try {
      await write();
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  /** Writes all of `recordsById` in one transaction. */
  async function writeRecords(kind, recordsById) {
    const entries = Object.entries(recordsById).map(([id, record]) => [
      getPrefix(kind) + id,
      JSON.stringify(record),
    ]);
    if (entries.length > 0) {
      await runWrite(() => storage.setMany(Object.fromEntries(entries)));
    }
  }

  async function removeRecords(kind, ids) {
    for (const chunk of splitIntoChunks(ids, MAX_BATCH_KEY_COUNT)) {
      await runWrite(() =>
        storage.removeMany(chunk.map(id => getPrefix(kind) + id)),
      );
    }
  }

  /** Removes what the server can send again. The outbox, drafts and preferences stay. */
  async function clearServerData() {
    await removeRecords('snapshot', await listIds('snapshot'));
    await removeRecords('cache', await listIds('cache'));
  }

  /** Makes later writes fail, so that a response that arrives after sign-out stores nothing. */
  function closeStorage() {
    isClosed = true;
  }

  return {
    readRecords,
    writeRecords,
    removeRecords,
    clearServerData,
    closeStorage,
  };
}
