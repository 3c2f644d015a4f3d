import { useState } from 'react';
import PointNameSheet from '../../../components/PointNameSheet';
import Icon from '../../../controls/Icon';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import SectionTitle from '../../../controls/SectionTitle';
import { canDeleteRecord } from '../../../core/workOrders';
import useAction from '../../../hooks/useAction';
import useDeletePoint from '../../../hooks/useDeletePoint';
import useUser from '../../../hooks/useUser';

const PointActions = ({ workOrderId, point, onDeleted }) => {
  const user = useUser();
  const deletePoint = useDeletePoint(workOrderId);
  const [isRenaming, setIsRenaming] = useState(false);
  const [handleDelete] = useAction(async () => {
    if (await deletePoint(point.id)) {
      onDeleted();
    }
  });

  return (
    <>
      <SectionTitle>This point</SectionTitle>
      <RowCard>
        <ListRow
          leading={<Icon name="pencil-outline" />}
          title="Rename point"
          onPress={() => setIsRenaming(true)}
        />
        {canDeleteRecord(point, user) && (
          <ListRow
            leading={<Icon name="trash-can-outline" color="danger" />}
            title="Delete point"
            onPress={handleDelete}
          />
        )}
      </RowCard>
      {isRenaming && (
        <PointNameSheet
          workOrderId={workOrderId}
          pointId={point.id}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
};

export default PointActions;
