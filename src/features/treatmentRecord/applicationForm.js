import { parseDecimalField } from '../../core/decimalRules';
import { buildApplicationCopies } from '../../core/products';
import { findById } from '../../utils/arrays';
import { generateId } from '../../utils/ids';

export const EMPTY_VALUES = {
  productId: null,
  amount: '',
  unit: '',
  lot: '',
  method: '',
  treatedSite: '',
  targetPest: '',
  // Null stands for the time of saving.
  appliedAt: null,
};

/** @returns {import('../../controllers/editController').Edit} */
export function buildApplicationEdit({
  values,
  workOrder,
  referenceData,
  nowMs,
}) {
  return {
    type: 'productApplication.create',
    workOrderId: workOrder.id,
    payload: {
      id: generateId(),
      productId: values.productId,
      amount: parseDecimalField(values.amount),
      unit: values.unit.trim(),
      lot: values.lot.trim(),
      method: values.method.trim(),
      treatedSite: values.treatedSite.trim(),
      targetPest: values.targetPest.trim(),
      appliedAt: values.appliedAt ?? new Date(nowMs).toISOString(),
    },
    localFields: buildApplicationCopies({
      product: findById(referenceData.products, values.productId),
      applicator: findById(referenceData.users, workOrder.assigneeId),
      license: findById(referenceData.licenses, workOrder.licenseId),
    }),
  };
}
