import { useSelector } from 'react-redux';
import { selectReferenceData } from '../store/referenceSelectors';

/** @returns {import('../api/schema').ReferenceData} */
const useReferenceData = () => useSelector(selectReferenceData);

export default useReferenceData;
