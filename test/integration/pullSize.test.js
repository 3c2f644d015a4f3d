import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createSimulator } from '../../dev/simulator/simulator';
import { openUserSession } from '../../src/controllers/userSession';
import { createApiBranch, signInToApi } from '../support/apiBranch';
import { startApiServer } from '../support/apiServer';

const ORDER_COUNT = 40;
const MAX_MESSAGE_BYTES = 4000;

let apiServer;

beforeAll(async () => {
  apiServer = await startApiServer();
});

afterAll(() => apiServer.stopServer());

/** Counts the headers and the uncompressed body of a Request or a Response. */
async function countBytes(message) {
  const body = await message.clone().arrayBuffer();
  return [...message.headers].join('\r\n').length + body.byteLength;
}

async function openTechnicianSession(sendRequest) {
  const branch = await createApiBranch(apiServer);
  const technician = await branch.addTechnician();
  for (let count = 0; count < ORDER_COUNT; count++) {
    await branch.addWorkOrder(technician);
  }
  const { user, token } = await signInToApi(apiServer, technician.email);
  const services = await createFakeServices({
    simulator: createSimulator(),
    apiBaseUrl: apiServer.baseUrl,
    fetch: sendRequest,
  });
  return openUserSession({ services, user, token });
}

test('a sync of 40 unchanged work orders is one request of under 4 KB each way', async () => {
  const exchanges = [];
  const { sync, store } = await openTechnicianSession(async request => {
    const requestBytes = await countBytes(request);
    const response = await fetch(request);
    exchanges.push({ requestBytes, responseBytes: await countBytes(response) });
    return response;
  });
  await sync.requestSync();
  exchanges.length = 0;

  await sync.requestSync();

  expect(store.getState().sync.errorCode).toBeNull();
  expect(exchanges).toHaveLength(1);
  expect(exchanges[0].requestBytes).toBeLessThan(MAX_MESSAGE_BYTES);
  expect(exchanges[0].responseBytes).toBeLessThan(MAX_MESSAGE_BYTES);
});
