import { startApiServer } from '../../support/apiServer';
import { defineAccountTests } from './accountTests';
import { createContractBranch } from './contractBranch';
import { startMemoryApiServer } from './memoryApiServer';
import { defineMutationTests } from './mutationTests';
import { defineReadTests } from './readTests';
import { defineRuleTests } from './ruleTests';
import { defineSyncTests } from './syncTests';

// One test file, so that the real API starts once.
describe.each([
  ['the in-memory server', startMemoryApiServer],
  ['the real API', startApiServer],
])('%s', (_, startServer) => {
  // Filled before the first test.
  const branch = {};
  let apiServer;

  beforeAll(async () => {
    apiServer = await startServer();
    Object.assign(branch, await createContractBranch(apiServer));
  });

  afterAll(() => apiServer.stopServer());

  describe('accounts', () => defineAccountTests(branch));
  describe('reads', () => defineReadTests(branch));
  describe('mutations', () => defineMutationTests(branch));
  describe('rules', () => defineRuleTests(branch));
  describe('sync', () => defineSyncTests(branch));
});
