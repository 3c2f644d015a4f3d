/** Arranges data on the real API through its HTTP routes. */
import { randomUUID } from 'node:crypto';

/** Returns `(method, path, body)`, which resolves with the JSON of a successful response. */
function createRequester(baseUrl, token) {
  return async function sendRequest(method, path, body) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${path} got status=${response.status}: ${text}`,
      );
    }
    return text && JSON.parse(text);
  };
}

/** Resolves with `{ user, token, sendRequest }`. */
export async function signInToApi(apiServer, email) {
  const sendRequest = createRequester(apiServer.baseUrl);
  await sendRequest('POST', '/auth/code', { email });
  const code = await apiServer.waitForSignInCode(email);
  const { user, token } = await sendRequest('POST', '/auth/verify', {
    email,
    code,
  });
  return {
    user,
    token,
    sendRequest: createRequester(apiServer.baseUrl, token),
  };
}

/** Creates a branch, with functions that add to it as its coordinator. */
export async function createApiBranch(apiServer) {
  const coordinator = await signInToApi(
    apiServer,
    await apiServer.createBranch(),
  );
  const { sendRequest } = coordinator;
  const { referenceData } = await sendRequest('POST', '/sync/pull', {});

  /** Resolves with the new user and their `license`. */
  async function addTechnician(displayName = 'Test Technician') {
    const email = `technician-${randomUUID().slice(0, 8)}@example.com`;
    const user = await sendRequest('POST', '/users', { email, displayName });
    const license = {
      id: randomUUID(),
      holderId: user.id,
      type: 'Fumigation',
      number: 'FUM-1',
      expiresAt: '2099-01-01',
    };
    await sendRequest('POST', '/licenses', license);
    return { ...user, license };
  }

  function addWorkOrder(
    technician,
    { treatmentTypeName = 'General inspection', ...overrides } = {},
  ) {
    return sendRequest('POST', '/work-orders', {
      id: randomUUID(),
      assigneeId: technician.id,
      licenseId: technician.license.id,
      clientName: 'Test client',
      addressLabel: '1 Test Street',
      treatmentTypeId: referenceData.treatmentTypes.find(
        type => type.name === treatmentTypeName,
      ).id,
      scheduledAt: new Date().toISOString(),
      ...overrides,
    });
  }

  function getSnapshot(workOrder) {
    return sendRequest('GET', `/work-orders/${workOrder.id}`);
  }

  return {
    coordinator,
    referenceData,
    addTechnician,
    addWorkOrder,
    getSnapshot,
  };
}
