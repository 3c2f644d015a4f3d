import { useNavigation } from '@react-navigation/native';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { formatCount, joinDetails } from '../../../utils/text';

function describeGasState({ underGasSince, aerationStartedAt, clearedAt }) {
  if (underGasSince) {
    return aerationStartedAt ? 'Aerating' : 'Aeration not started';
  }
  return clearedAt && 'Cleared for entry';
}

const TreatmentRecordCard = ({ workOrderId }) => {
  const navigation = useNavigation();
  const workOrder = useWorkOrder(workOrderId, [
    'aerationStartedAt',
    'clearedAt',
    'productApplications',
    'underGasSince',
  ]);
  const productCount = workOrder.productApplications.length;

  return (
    <RowCard>
      <ListRow
        leading={
          <IconBadge
            icon="flask-outline"
            tone={workOrder.underGasSince ? 'danger' : 'primary'}
          />
        }
        title="Treatment record"
        subtitle={
          productCount === 0
            ? 'Products, exposure and clearance'
            : joinDetails([
                formatCount(productCount, 'product'),
                describeGasState(workOrder),
              ])
        }
        onPress={() => navigation.navigate('TreatmentRecord', { workOrderId })}
      />
    </RowCard>
  );
};

export default TreatmentRecordCard;
