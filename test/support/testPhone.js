import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createMemoryServer } from '../../dev/memoryServer/memoryServer';
import { createSimulator } from '../../dev/simulator/simulator';
import { openUserSession } from '../../src/controllers/userSession';
import {
  BRANCH,
  COORDINATOR,
  LICENSE,
  TECHNICIAN,
  TYPE_WITH_PLAN,
  TYPE_WITHOUT_PLAN,
} from './factories';

/** Creates an in-memory server that holds `serverData`, and the fake services of one phone. */
export async function createTestPhone(serverData) {
  const server = createMemoryServer({
    branch: BRANCH,
    users: [TECHNICIAN, COORDINATOR],
    licenses: [LICENSE],
    treatmentTypes: [TYPE_WITHOUT_PLAN, TYPE_WITH_PLAN],
    ...serverData,
  });
  const simulator = createSimulator();
  // Looked up per request, so that a test can replace server.fetch with jest.spyOn.
  const services = await createFakeServices({
    simulator,
    apiBaseUrl: 'http://localhost',
    fetch: request => server.fetch(request),
  });
  return { server, simulator, services };
}

/** Opens a session without React, after its first pull. It syncs only on `sync.requestSync()`. */
export async function openTestSession({
  user = TECHNICIAN,
  ...serverData
} = {}) {
  const phone = await createTestPhone(serverData);
  const openSession = () =>
    openUserSession({
      services: phone.services,
      user,
      token: phone.server.issueToken(user),
    });
  const session = await openSession();
  await session.sync.requestSync();

  async function restartSession() {
    await session.closeSession();
    return openSession();
  }

  return { ...phone, session, restartSession };
}
