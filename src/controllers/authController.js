import { requestCode, revokeToken, verifyCredentials } from '../api/authApi';
import { createApiClient } from '../api/client';
import {
  readCurrentUser,
  removeCurrentUser,
  writeCurrentUser,
} from '../store/phoneStorage';
import { createUserStorage } from '../store/userStorage';
import { openUserSession } from './userSession';

/**
 * Opens and closes the user session.
 *
 * @param {(state: { status: 'loading' | 'loadFailed' | 'signedOut' | 'signedIn', session?: object }) => void} onChange
 */
export function createAuthController(services, onChange) {
  const { keychain, storage } = services;
  const anonymousApi = createApiClient(services);
  let current = null;

  async function openSession(user, token, { isNewSignIn = false } = {}) {
    const session = await openUserSession({ services, user, token });
    if (isNewSignIn) {
      // A database restore signs everyone out, and can lack what the server had acknowledged.
      await Promise.allSettled([session.outbox.requeueAcknowledgedEntries()]);
    }
    current = { session, user, token };
    session.startSession();
    onChange({ status: 'signedIn', session });
  }

  async function closeSession() {
    const session = current?.session;
    current = null;
    await session?.closeSession();
  }

  /** The current user is removed last, so that the next sign-in finishes an interrupted call. */
  async function clearServerData(session, user) {
    await createUserStorage(storage, user.id).clearServerData();
    await session.photos.deleteDownloadedFiles();
    await session.sharing.deleteSharedFiles();
    await removeCurrentUser(storage);
  }

  /** A user whose token the keystore lost has never signed out. */
  async function clearPreviousUser(nextUser) {
    const user = await readCurrentUser(storage);
    if (user && user.id !== nextUser.id) {
      const session = await openUserSession({ services, user, token: null });
      await session.closeSession();
      await clearServerData(session, user);
    }
  }

  async function restoreSession() {
    onChange({ status: 'loading' });
    try {
      const user = await readCurrentUser(storage);
      // An unreadable keystore entry is replaced by the next sign-in.
      const [{ value: credentials }] = await Promise.allSettled([
        keychain.getCredentials(),
      ]);
      if (user && credentials?.userId === user.id) {
        await openSession(user, credentials.token);
      } else {
        onChange({ status: 'signedOut' });
      }
    } catch (error) {
      onChange({ status: 'loadFailed', error });
    }
  }

  /** @param {import('../api/schema').SignInRequest} credentials */
  async function signIn(credentials) {
    const { user, token } = await verifyCredentials(anonymousApi, credentials);
    if (current && current.user.id !== user.id) {
      await signOut();
    }
    await clearPreviousUser(user);
    await keychain.setCredentials({ userId: user.id, token });
    await writeCurrentUser(storage, user);
    await closeSession();
    try {
      await openSession(user, token, { isNewSignIn: true });
    } catch (error) {
      onChange({ status: 'loadFailed', error });
    }
  }

  /** The user's outbox, drafts and unsent photos stay until they sign in again. */
  async function signOut() {
    const { session, user, token } = current;
    await keychain.clearCredentials();
    await closeSession();
    // Not awaited: sign-out works offline, and the phone no longer holds the token.
    Promise.allSettled([revokeToken(createApiClient(services, token))]);
    try {
      await clearServerData(session, user);
    } finally {
      onChange({ status: 'signedOut' });
    }
  }

  return {
    restoreSession,
    closeSession,
    requestCode: email => requestCode(anonymousApi, email),
    signIn,
    signOut,
  };
}
