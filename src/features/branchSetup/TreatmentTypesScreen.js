import SetupRecordList from '../../components/SetupRecordList';
import EmptyState from '../../controls/EmptyState';
import { DEVICE_TYPES } from '../../core/deviceTypes';
import { getTreatmentIcon } from '../../core/treatmentTypes';
import useReferenceData from '../../hooks/useReferenceData';
import { joinDetails } from '../../utils/text';

function describeType({
  requiresPlan,
  requiresProduct,
  exposureTarget,
  deviceTypes,
}) {
  return joinDetails([
    requiresPlan && 'Plan',
    requiresProduct && 'Product',
    exposureTarget && 'Exposure target',
    ...deviceTypes.map(deviceType => DEVICE_TYPES[deviceType].label),
  ]);
}

const TreatmentTypesScreen = () => {
  const { treatmentTypes } = useReferenceData();

  return (
    <SetupRecordList
      title="Treatment types"
      records={treatmentTypes}
      getIcon={getTreatmentIcon}
      describeRecord={describeType}
      emptyState={
        <EmptyState
          icon="spray"
          title="No treatment types yet"
          hint="Add one for each kind of job that your branch does."
        />
      }
      addLabel="New treatment type"
      formRouteName="TreatmentTypeForm"
    />
  );
};

export default TreatmentTypesScreen;
