import { applyPatch } from '../../../src/core/patches';
import { findById } from '../../../src/utils/arrays';
import { generateId } from '../../../src/utils/ids';
import { getRecord, restrictToCoordinators, updateRecord } from '../access';

/** The routes that create and update the records of `data[collectionName]`. */
function buildSetupRoutes(path, collectionName) {
  return {
    [`POST ${path}`]: ({ data, body }) => {
      const record = {
        id: generateId(),
        branchId: data.branch.id,
        isArchived: false,
        fieldEditedAt: null,
        ...body,
      };
      if (!findById(data[collectionName], record.id)) {
        data[collectionName] = [...data[collectionName], record];
      }
      return Response.json(getRecord(data[collectionName], record.id), {
        status: 201,
      });
    },
    [`PATCH ${path}/{record_id}`]: ({ data, params, body }) => {
      const record = getRecord(data[collectionName], params.record_id);
      return updateRecord(
        data,
        collectionName,
        record.id,
        applyPatch(record, body),
      );
    },
  };
}

function updateBranch({ data, body }) {
  const values = Object.entries(body).map(([name, { value }]) => [name, value]);
  data.branch = { ...data.branch, ...Object.fromEntries(values) };
  return data.branch;
}

export const setupRoutes = restrictToCoordinators({
  'PATCH /branch': updateBranch,
  'GET /branch/time-zones': () => ({
    items: [...Intl.supportedValuesOf('timeZone'), 'UTC'],
    nextCursor: null,
  }),
  ...buildSetupRoutes('/products', 'products'),
  ...buildSetupRoutes('/treatment-profiles', 'treatmentProfiles'),
  ...buildSetupRoutes('/treatment-types', 'treatmentTypes'),
});
