import { createAuthController } from '../../src/controllers/authController';
import { COORDINATOR, TECHNICIAN } from './factories';
import { buildCompletableOrder, SyncPhone } from './syncPhone';
import { createTestPhone } from './testPhone';

const PASSWORD = 'test password';

/** A SyncPhone whose sessions the real auth controller opens and starts. */
class AuthPhone extends SyncPhone {
  async restartApp() {
    await this.auth?.closeSession();
    this.auth = createAuthController(this.services, ({ status, session }) => {
      this.authStatus = status;
      this.session = session;
    });
    await this.auth.restoreSession();
  }

  async signIn({ email }) {
    await this.auth.signIn({ email, password: PASSWORD });
    await this.runSync();
  }

  expireTokens() {
    this.server.data.userIdsByToken = {};
  }

  /** Resolves with the sorted kinds of record that storage holds for `user`. */
  async listStoredKinds(user) {
    const keys = await this.services.storage.getAllKeys();
    const kinds = keys
      .filter(key => key.startsWith(user.id))
      .map(key => key.split(':')[1]);
    return [...new Set(kinds)].sort();
  }
}

/** TECHNICIAN is signed in. */
export async function openAuthPhone() {
  const workOrder = buildCompletableOrder();
  const testPhone = await createTestPhone({
    workOrders: [workOrder],
    passwordsByEmail: {
      [TECHNICIAN.email]: PASSWORD,
      [COORDINATOR.email]: PASSWORD,
    },
  });
  const phone = new AuthPhone({ ...testPhone, workOrder });
  await phone.restartApp();
  await phone.signIn(TECHNICIAN);
  return phone;
}
