import openApi from '../../../server/openapi.json';
import { MUTATION_ROUTES } from '../../../src/api/mutationRoutes';

const { schemas } = openApi.components;
const { mapping } =
  schemas.PushRequest.properties.mutations.items.discriminator;
// The app sends this directly, because only the server can copy the previous visit.
const ONLINE_ONLY_TYPE = 'workOrder.scheduleFollowUp';

test('the app has a route for each type that a push accepts', () => {
  const appTypes = [...Object.keys(MUTATION_ROUTES), ONLINE_ONLY_TYPE];

  expect(appTypes.sort()).toEqual(Object.keys(mapping).sort());
});

describe.each(Object.entries(MUTATION_ROUTES))(
  'the route of %s',
  (type, [method, path]) => {
    const operation = openApi.paths[path]?.[method.toLowerCase()];

    test('takes an idempotency key', () => {
      expect(operation.parameters.map(({ name }) => name)).toContain(
        'Idempotency-Key',
      );
    });

    test('takes the payload of its push entry', () => {
      const { payload } = schemas[mapping[type].split('/').at(-1)].properties;

      expect(
        operation.requestBody?.content['application/json'].schema.$ref,
      ).toBe(payload.$ref);
    });
  },
);
