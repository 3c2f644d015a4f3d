import { useSelector } from 'react-redux';
import { selectReferenceData } from '../store/referenceSelectors';
import { findById } from '../utils/arrays';

/** @param {'users' | 'licenses' | 'treatmentTypes' | 'treatmentProfiles' | 'devices' | 'products'} collectionName */
const useReferenceRecord = (collectionName, id) =>
  useSelector(state =>
    findById(selectReferenceData(state)[collectionName], id),
  );

export default useReferenceRecord;
