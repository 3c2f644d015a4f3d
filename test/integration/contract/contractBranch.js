import { createFakeHttp } from '../../../dev/fakes/fakeHttp';
import { createSimulator } from '../../../dev/simulator/simulator';
import { createApiClient } from '../../../src/api/client';
import { createApiBranch, signInToApi } from '../../support/apiBranch';

/** Creates a branch whose users each have the app's own API client as `api`. */
export async function createContractBranch(apiServer) {
  const branch = await createApiBranch(apiServer);
  const { user, token, sendRequest } = branch.coordinator;
  const http = createFakeHttp({ simulator: createSimulator(), fetch });

  function createClient(userToken) {
    return createApiClient({ apiBaseUrl: apiServer.baseUrl, http }, userToken);
  }

  async function addSignedInTechnician() {
    const technician = await branch.addTechnician();
    const account = await signInToApi(apiServer, technician.email);
    return { ...technician, api: createClient(account.token) };
  }

  return {
    ...branch,
    apiServer,
    createClient,
    addSignedInTechnician,
    coordinator: { ...user, api: createClient(token) },
    technician: await addSignedInTechnician(),
    colleague: await addSignedInTechnician(),
    fumigant: await sendRequest('POST', '/products', {
      name: 'Test tablets',
      registrationNumber: 'REG-1',
      activeIngredient: 'Aluminium phosphide',
      activeIngredientPct: 56,
      defaultUnit: 'g',
      fumigant: { gas: 'PH3', clearanceLimit: 0.3, unit: 'ppm' },
    }),
    profile: await sendRequest('POST', '/treatment-profiles', {
      name: 'Test heat',
      deviceType: 'treatment_unit',
      params: { durationMin: 60, setpoint: 55, unit: '°C' },
    }),
  };
}
