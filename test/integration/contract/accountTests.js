import { generateId } from '../../../src/utils/ids';

const PASSWORD = 'a long test password';

export function defineAccountTests(branch) {
  function sendAnonymously(path, body) {
    return branch.createClient().sendRequest('POST', path, { body });
  }

  async function requestCode(email) {
    await sendAnonymously('/auth/code', { email });
    return branch.apiServer.waitForSignInCode(email);
  }

  async function requestDeletion() {
    const technician = await branch.addSignedInTechnician();
    const request = await technician.api.sendRequest(
      'POST',
      '/deletion-requests',
    );
    return {
      technician,
      request,
      completionPath: `/deletion-requests/${request.id}/complete`,
    };
  }

  test('a code gives a token of its user', async () => {
    const { id, email } = await branch.addTechnician();
    const code = await requestCode(email);

    const { token } = await sendAnonymously('/auth/verify', { email, code });

    expect(
      await branch.createClient(token).sendRequest('GET', '/me'),
    ).toMatchObject({ id, role: 'technician' });
  });

  test('a used code gets 401', async () => {
    const { email } = await branch.addTechnician();
    const code = await requestCode(email);
    await sendAnonymously('/auth/verify', { email, code });

    const signIn = sendAnonymously('/auth/verify', { email, code });

    await expect(signIn).rejects.toMatchObject({
      status: 401,
      code: 'invalid_code',
    });
  });

  test('a code request for an unknown address succeeds', async () => {
    const receipt = await sendAnonymously('/auth/code', {
      email: 'unknown@example.com',
    });

    expect(receipt).toEqual({ expiresInMinutes: 10 });
  });

  test('a code request without an address gets 422', async () => {
    await expect(sendAnonymously('/auth/code', {})).rejects.toMatchObject({
      status: 422,
    });
  });

  test('a password signs its user in', async () => {
    const { id, email, api } = await branch.addSignedInTechnician();
    await api.sendRequest('PUT', '/me/password', {
      body: { password: PASSWORD },
    });

    const { user } = await sendAnonymously('/auth/verify', {
      email,
      password: PASSWORD,
    });

    expect(user).toMatchObject({ id, hasPassword: true });
  });

  test('a wrong password gets 401', async () => {
    const signIn = sendAnonymously('/auth/verify', {
      email: branch.technician.email,
      password: PASSWORD,
    });

    await expect(signIn).rejects.toMatchObject({
      status: 401,
      code: 'invalid_password',
    });
  });

  test('a token gets 401 after sign-out', async () => {
    const { api } = await branch.addSignedInTechnician();

    await api.sendRequest('POST', '/auth/sign-out');

    await expect(api.sendRequest('GET', '/me')).rejects.toMatchObject({
      status: 401,
      code: 'invalid_token',
    });
  });

  test('a technician’s list of deletion requests has only their own', async () => {
    await requestDeletion();
    const { technician, request } = await requestDeletion();

    const { items } = await technician.api.sendRequest(
      'GET',
      '/deletion-requests',
    );

    expect(items).toMatchObject([
      { id: request.id, userId: technician.id, state: 'open' },
    ]);
  });

  test('a completed deletion request signs its user out', async () => {
    const { technician, completionPath } = await requestDeletion();

    const request = await branch.coordinator.api.sendRequest(
      'POST',
      completionPath,
    );

    expect(request.state).toBe('done');
    await expect(
      technician.api.sendRequest('GET', '/me'),
    ).rejects.toMatchObject({ status: 401 });
  });

  test('a technician cannot complete a deletion request', async () => {
    const { technician, completionPath } = await requestDeletion();

    const completion = technician.api.sendRequest('POST', completionPath);

    await expect(completion).rejects.toMatchObject({ status: 403 });
  });

  test('completing an unknown deletion request gets 404', async () => {
    const completion = branch.coordinator.api.sendRequest(
      'POST',
      `/deletion-requests/${generateId()}/complete`,
    );

    await expect(completion).rejects.toMatchObject({ status: 404 });
  });
}
