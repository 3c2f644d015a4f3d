import fc from 'fast-check';
import { createApiBranch, signInToApi } from '../../support/apiBranch';
import { startApiServer } from '../../support/apiServer';
import { installPhoneClocks } from './phoneClock';
import { runScenario } from './runScenario';
import { scenarios } from './scenarios';

// scripts/test-faults.js sets both variables.
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 40);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_TIMEOUT_MS = 30000;

let apiServer;
let branch;

beforeAll(async () => {
  installPhoneClocks();
  apiServer = await startApiServer();
  const apiBranch = await createApiBranch(apiServer);
  const technician = await apiBranch.addTechnician();
  branch = {
    ...apiBranch,
    apiBaseUrl: apiServer.baseUrl,
    technician,
    technicianAccount: await signInToApi(apiServer, technician.email),
    colleague: await apiBranch.addTechnician('Test Colleague'),
    product: await apiBranch.coordinator.sendRequest('POST', '/products', {
      name: 'Test gel',
      registrationNumber: 'REG-1',
      activeIngredient: 'Fipronil',
      activeIngredientPct: 0.05,
      defaultUnit: 'g',
    }),
  };
});

afterAll(() => apiServer.stopServer());

test(
  `no work is lost, duplicated or rolled back in ${RUN_COUNT} runs with seed ${SEED}`,
  async () => {
    const totals = {
      runCount: 0,
      stepCount: 0,
      editCount: 0,
      completedCount: 0,
    };

    await fc.assert(
      fc.asyncProperty(scenarios, async steps => {
        const { violations, editCount, status } = await runScenario(
          branch,
          steps,
        );

        expect(violations).toEqual([]);
        totals.runCount += 1;
        totals.stepCount += steps.length;
        totals.editCount += editCount;
        totals.completedCount += status === 'completed' ? 1 : 0;
      }),
      {
        numRuns: RUN_COUNT,
        seed: SEED,
        unbiased: true,
        endOnFailure: true,
        includeErrorInReport: true,
      },
    );

    // Every invariant holds for a model that saves no edit.
    expect(totals.editCount).toBeGreaterThan(0);
    process.stdout.write(
      `Fault model: ${JSON.stringify({ seed: SEED, ...totals })}\n`,
    );
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
