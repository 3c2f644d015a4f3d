import * as limits from '../../src/core/limits';
import sharedLimits from '../fixtures/limits.json';

test('has the same limits as the server', () => {
  expect({ ...limits }).toMatchObject(sharedLimits);
});
