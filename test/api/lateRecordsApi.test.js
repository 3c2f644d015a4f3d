import { addLateRecords, listLateRecords } from '../../src/api/lateRecordsApi';

const IDS = Array.from({ length: 450 }, (_, index) => `id-${index}`);

test('adds records in ordered chunks of 200', async () => {
  const sendRequest = jest.fn().mockResolvedValue({ refused: [] });

  await addLateRecords({ sendRequest }, 'order-id', IDS);

  expect(sendRequest.mock.calls.map(([, , { body }]) => body.ids)).toEqual([
    IDS.slice(0, 200),
    IDS.slice(200, 400),
    IDS.slice(400),
  ]);
});

test('sends no later chunk after a failure', async () => {
  const sendRequest = jest.fn().mockRejectedValue(new Error('timeout'));

  await Promise.allSettled([addLateRecords({ sendRequest }, 'order-id', IDS)]);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('lists the records of every page', async () => {
  const sendRequest = jest
    .fn()
    .mockResolvedValueOnce({ items: ['first'], nextCursor: 'cursor' })
    .mockResolvedValueOnce({ items: ['second'], nextCursor: null });

  expect(await listLateRecords({ sendRequest }, 'order-id')).toEqual([
    'first',
    'second',
  ]);
});
