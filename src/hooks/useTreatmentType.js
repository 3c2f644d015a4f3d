import useReferenceRecord from './useReferenceRecord';
import useWorkOrder from './useWorkOrder';

/** @returns {import('../api/schema').TreatmentType} */
const useTreatmentType = workOrderId => {
  const { treatmentTypeId } = useWorkOrder(workOrderId, ['treatmentTypeId']);
  return useReferenceRecord('treatmentTypes', treatmentTypeId);
};

export default useTreatmentType;
