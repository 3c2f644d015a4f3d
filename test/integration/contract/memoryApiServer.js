import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createMemoryServer } from '../../../dev/memoryServer/memoryServer';
import {
  BRANCH,
  COORDINATOR,
  TYPE_WITHOUT_PLAN,
} from '../../support/factories';

/** Serves the in-memory server on loopback, with the interface of `startApiServer`. */
export async function startMemoryApiServer() {
  const memoryServer = createMemoryServer({
    branch: BRANCH,
    users: [COORDINATOR],
    treatmentTypes: [TYPE_WITHOUT_PLAN],
  });
  const httpServer = http.createServer(async (incoming, outgoing) => {
    const { url, method, headers } = incoming;
    const body = method === 'GET' ? undefined : await buffer(incoming);
    const response = await memoryServer.fetch(
      new Request(`http://localhost${url}`, { method, headers, body }),
    );
    outgoing.writeHead(response.status, Object.fromEntries(response.headers));
    outgoing.end(Buffer.from(await response.arrayBuffer()));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${httpServer.address().port}`,
    createBranch: async () => COORDINATOR.email,
    waitForSignInCode: async email => memoryServer.data.codesByEmail[email],
    stopServer: () => once(httpServer.close(), 'close'),
  };
}
