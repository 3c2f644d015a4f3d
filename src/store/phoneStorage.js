/** The records that belong to the phone, not to one user. */

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const CURRENT_USER_KEY = 'currentUser';

/** Resolves with the signed-in user, or null. */
export async function readCurrentUser(storage) {
  const values = await storage.getMany([FORMAT_VERSION_KEY, CURRENT_USER_KEY]);
  const formatVersion = Number(values[FORMAT_VERSION_KEY] ?? FORMAT_VERSION);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Expected formatVersion=${FORMAT_VERSION}, got formatVersion=${formatVersion}`,
    );
  }
  return JSON.parse(values[CURRENT_USER_KEY]);
}

export function writeCurrentUser(storage, user) {
  return storage.setMany({
    [FORMAT_VERSION_KEY]: String(FORMAT_VERSION),
    [CURRENT_USER_KEY]: JSON.stringify(user),
  });
}

export function removeCurrentUser(storage) {
  return storage.removeMany([CURRENT_USER_KEY]);
}
