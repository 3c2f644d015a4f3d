const ORDER_PATH = '/work-orders/{work_order_id}';

/** The method and path that carry a single mutation of each type. */
export const MUTATION_ROUTES = {
  'aeration.start': ['POST', `${ORDER_PATH}/aeration`],
  'clearance.issue': ['POST', `${ORDER_PATH}/clearance`],
  'device.create': ['POST', '/devices'],
  'device.update': ['PATCH', '/devices/{record_id}'],
  'license.create': ['POST', '/licenses'],
  'license.update': ['PATCH', '/licenses/{record_id}'],
  'pestEntry.create': ['POST', `${ORDER_PATH}/pest-entries`],
  'pestEntry.delete': ['DELETE', `${ORDER_PATH}/pest-entries/{record_id}`],
  'photo.delete': ['DELETE', '/photos/{record_id}'],
  'photo.update': ['PATCH', '/photos/{record_id}'],
  'plan.update': ['PATCH', `${ORDER_PATH}/plan`],
  'point.create': ['POST', `${ORDER_PATH}/points`],
  'point.delete': ['DELETE', `${ORDER_PATH}/points/{record_id}`],
  'point.update': ['PATCH', `${ORDER_PATH}/points/{record_id}`],
  'productApplication.create': ['POST', `${ORDER_PATH}/product-applications`],
  'productApplication.delete': [
    'DELETE',
    `${ORDER_PATH}/product-applications/{record_id}`,
  ],
  'reading.create': ['POST', `${ORDER_PATH}/readings`],
  'reading.delete': ['DELETE', `${ORDER_PATH}/readings/{record_id}`],
  'siteData.update': ['PATCH', `${ORDER_PATH}/site-data`],
  'treatmentRun.create': ['POST', `${ORDER_PATH}/treatment-runs`],
  'treatmentRun.update': ['PATCH', `${ORDER_PATH}/treatment-runs/{record_id}`],
  'workOrder.cancel': ['POST', `${ORDER_PATH}/cancel`],
  'workOrder.complete': ['POST', `${ORDER_PATH}/complete`],
  'workOrder.create': ['POST', '/work-orders'],
  'workOrder.start': ['POST', `${ORDER_PATH}/start`],
  'workOrder.update': ['PATCH', ORDER_PATH],
};
