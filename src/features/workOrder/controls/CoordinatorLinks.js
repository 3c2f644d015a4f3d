import { useNavigation } from '@react-navigation/native';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import SectionTitle from '../../../controls/SectionTitle';
import useWorkOrder from '../../../hooks/useWorkOrder';

const CoordinatorLinks = ({ workOrderId }) => {
  const navigation = useNavigation();
  const { code, status } = useWorkOrder(workOrderId, ['code', 'status']);
  const canEdit = status !== 'cancelled';
  const isOnServer = code !== null;

  if (!canEdit && !isOnServer) {
    return null;
  }
  return (
    <>
      <SectionTitle>Manage</SectionTitle>
      <RowCard>
        {canEdit && (
          <ListRow
            leading={<IconBadge icon="pencil-outline" />}
            title="Edit order"
            onPress={() =>
              navigation.navigate('WorkOrderForm', {
                editedWorkOrderId: workOrderId,
              })
            }
          />
        )}
        {isOnServer && (
          <ListRow
            leading={<IconBadge icon="history" />}
            title="History"
            onPress={() => navigation.navigate('History', { workOrderId })}
          />
        )}
      </RowCard>
    </>
  );
};

export default CoordinatorLinks;
