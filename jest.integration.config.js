/** The tests that run the app's controllers against the real API and PostgreSQL. */
module.exports = {
  roots: ['<rootDir>/test/integration'],
  testEnvironment: 'node',
  testTimeout: 120000,
};
