import openApi from '../../../server/openapi.json';
import { buildOrderQuery } from '../../../src/features/branchOrders/orderFilters';
import { listAttentionRows } from '../../../src/features/branchOverview/attentionRows';
import { buildWorkOrder } from '../../support/factories';

function buildOverview(kind, count = 2) {
  return {
    attention: [{ kind, count, examples: [buildWorkOrder()] }],
    expiringLicenses: { count: 0 },
    deletionRequests: { count: 0 },
  };
}

test.each(
  openApi.components.schemas.AttentionKind.enum.filter(
    kind => !['unreviewed', 'completed_today'].includes(kind),
  ),
)('the row of kind=%s opens the list of that kind', kind => {
  const [row] = listAttentionRows(buildOverview(kind));

  expect(buildOrderQuery(row.params).attention).toBe(kind);
});

test('marks a count that the server capped', () => {
  const [row] = listAttentionRows(buildOverview('overdue', 1000));

  expect(row.title).toBe('1,000+ orders overdue');
});

test('a row of one order opens that order', () => {
  const overview = buildOverview('problem_reported', 1);

  const [row] = listAttentionRows(overview);

  expect(row).toMatchObject({
    routeName: 'WorkOrder',
    params: { workOrderId: overview.attention[0].examples[0].id },
  });
});
