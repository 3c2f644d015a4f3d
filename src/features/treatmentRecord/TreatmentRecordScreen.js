import Banner from '../../controls/Banner';
import Button from '../../controls/Button';
import EmptyState from '../../controls/EmptyState';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import { getExposureTarget } from '../../core/exposure';
import useIsReadOnly from '../../hooks/useIsReadOnly';
import useTreatmentType from '../../hooks/useTreatmentType';
import useWorkOrder from '../../hooks/useWorkOrder';
import ExposureCard from './controls/ExposureCard';
import TreatmentActionBar from './controls/TreatmentActionBar';
import TreatmentHeader from './controls/TreatmentHeader';
import TreatmentSteps from './controls/TreatmentSteps';
import useRecordProduct from './useRecordProduct';

const TreatmentRecordScreen = ({ navigation, route }) => {
  const { workOrderId } = route.params;
  const workOrder = useWorkOrder(workOrderId);
  const treatmentType = useTreatmentType(workOrderId);
  const isReadOnly = useIsReadOnly(workOrderId);
  const handleRecordProduct = useRecordProduct(workOrder);

  const target = getExposureTarget(workOrder, treatmentType);
  const hasApplications = workOrder.productApplications.length > 0;
  const handleOpenClearance = () =>
    navigation.navigate('Clearance', { workOrderId });

  return (
    <Screen>
      <TreatmentHeader title="Treatment record" workOrder={workOrder} />
      <ScreenScrollView>
        {workOrder.hasRejectedGasRecord && (
          <Banner
            isInline
            tone="danger"
            icon="phone-alert-outline"
            message="A fumigant or a high reading from this phone was not accepted. Tell your branch that the site is under gas."
          />
        )}
        {target && <ExposureCard workOrder={workOrder} target={target} />}
        {hasApplications && (
          <TreatmentSteps
            workOrder={workOrder}
            isReadOnly={isReadOnly}
            onOpenClearance={handleOpenClearance}
          />
        )}
        {!hasApplications && !workOrder.hasRejectedGasRecord && (
          <EmptyState
            icon="flask-outline"
            title="No product recorded"
            hint={
              isReadOnly
                ? ''
                : 'Record each product that you apply. It goes into the service report.'
            }
          >
            {workOrder.status === 'completed' && !isReadOnly && (
              <Button
                variant="outline"
                icon="plus"
                label="Record a product"
                onPress={handleRecordProduct}
              />
            )}
          </EmptyState>
        )}
        {hasApplications && !isReadOnly && (
          <Button
            variant="text"
            icon="plus"
            label="Record another product"
            onPress={handleRecordProduct}
          />
        )}
      </ScreenScrollView>
      <TreatmentActionBar
        workOrder={workOrder}
        treatmentType={treatmentType}
        isReadOnly={isReadOnly}
        onRecordProduct={handleRecordProduct}
        onOpenClearance={handleOpenClearance}
      />
    </Screen>
  );
};

export default TreatmentRecordScreen;
