import { computeUuidV5 } from '../../src/utils/uuidV5';

const NAMESPACE = '0b7c6f0e-3a51-4c1b-9d52-8f3e6a2b7c10';

test.each([
  ['GM-20417', '7091a4ca-f9dc-5b57-923c-fd0d0cb9f476'],
  ['Gerät-№7', 'b91154dd-34e3-5e67-8a50-80cb3c7d2592'],
  ['計器😀', 'e02ce77f-2173-5b19-af38-0d6c0136ea30'],
])("equals Python's uuid5 for %s", (name, expectedId) => {
  expect(computeUuidV5(NAMESPACE, name)).toBe(expectedId);
});
