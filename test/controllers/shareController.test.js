import { getReportSource } from '../../src/api/documentsApi';
import { createAuthController } from '../../src/controllers/authController';
import { buildWorkOrder, TECHNICIAN } from '../support/factories';
import { createTestPhone, openTestSession } from '../support/testPhone';

const WORK_ORDER = buildWorkOrder({ status: 'completed' });
const REPORT = getReportSource(WORK_ORDER);

test('rejects with network_error while offline', async () => {
  const { session, simulator } = await openTestSession({
    workOrders: [WORK_ORDER],
  });
  simulator.setState({ isOffline: true });

  await expect(session.sharing.shareDocument(REPORT)).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('rejects a refusal instead of sharing its body', async () => {
  const { session } = await openTestSession({
    workOrders: [{ ...WORK_ORDER, status: 'in_progress' }],
  });

  await expect(session.sharing.shareDocument(REPORT)).rejects.toMatchObject({
    code: 'report_unavailable',
  });
});

describe('sign-out', () => {
  async function signIn() {
    const credentials = { email: TECHNICIAN.email, password: 'test password' };
    const { services } = await createTestPhone({
      workOrders: [WORK_ORDER],
      passwordsByEmail: { [credentials.email]: credentials.password },
    });
    const onChange = jest.fn();
    const auth = createAuthController(services, onChange);
    await auth.signIn(credentials);
    return {
      auth,
      share: services.share,
      session: onChange.mock.lastCall[0].session,
    };
  }

  test('deletes a shared file', async () => {
    const { auth, session, share } = await signIn();
    await session.sharing.shareDocument(REPORT);

    await auth.signOut();

    expect(share.listFileNames()).toEqual([]);
  });

  test('deletes a file whose download ends afterwards', async () => {
    const { auth, session, share } = await signIn();
    const { downloadFile } = share;
    jest.spyOn(share, 'downloadFile').mockImplementation(async (...args) => {
      await auth.signOut();
      return downloadFile(...args);
    });

    await session.sharing.shareDocument(REPORT);

    expect(share.listFileNames()).toEqual([]);
  });
});
