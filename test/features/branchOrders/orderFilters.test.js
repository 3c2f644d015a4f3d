import { buildOrderQuery } from '../../../src/features/branchOrders/orderFilters';

test('includes the whole last day of a date range', () => {
  const query = buildOrderQuery({
    fromDate: '2027-01-08',
    toDate: '2027-01-08',
  });

  expect(query).toMatchObject({
    scheduledFrom: '2027-01-08T00:00:00.000Z',
    scheduledTo: '2027-01-09T00:00:00.000Z',
  });
});

test.each([
  [{}, ['pending', 'in_progress']],
  [{ searchText: 'mill' }, null],
  [{ searchText: 'mill', category: 'pending' }, ['pending']],
  [{ category: 'late_records' }, null],
])('filters=%j gives status=%j', (filters, expectedStatuses) => {
  expect(buildOrderQuery(filters).status).toEqual(expectedStatuses);
});
