import useReadOnlyReason from './useReadOnlyReason';

const useIsReadOnly = workOrderId => useReadOnlyReason(workOrderId) !== null;

export default useIsReadOnly;
