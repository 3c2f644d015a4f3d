import { useMemo, useState } from 'react';
import PestEntrySheet from '../../components/PestEntrySheet';
import PointNameSheet from '../../components/PointNameSheet';
import EmptyState from '../../controls/EmptyState';
import ScreenList from '../../controls/ScreenList';
import { summarizePoints } from '../../core/points';
import useIsReadOnly from '../../hooks/useIsReadOnly';
import useTreatmentType from '../../hooks/useTreatmentType';
import useWorkOrder from '../../hooks/useWorkOrder';
import NoPointsState from './controls/NoPointsState';
import PestsListHeader from './controls/PestsListHeader';
import PointCard from './items/PointCard';
import useUncheckedFilter from './useUncheckedFilter';

const DISPLAYED_FIELDS = [
  'pestEntries',
  'points',
  'previousVisits',
  'readings',
];

const PestsScreen = ({ navigation, route }) => {
  const { workOrderId } = route.params;
  const workOrder = useWorkOrder(workOrderId, DISPLAYED_FIELDS);
  const { requiresPlan } = useTreatmentType(workOrderId);
  const isReadOnly = useIsReadOnly(workOrderId);
  const summaries = useMemo(() => summarizePoints(workOrder), [workOrder]);
  const filter = useUncheckedFilter(summaries);
  const [pestPointId, setPestPointId] = useState(null);
  const [isAddingPoint, setIsAddingPoint] = useState(false);

  const renderPoint = ({ item: summary }) => (
    <PointCard
      workOrderId={workOrderId}
      summary={summary}
      previousVisits={workOrder.previousVisits}
      isReadOnly={isReadOnly}
      onOpen={() =>
        navigation.navigate('PointDetail', {
          workOrderId,
          pointId: summary.point.id,
        })
      }
      onAddPest={() => setPestPointId(summary.point.id)}
    />
  );

  return (
    <>
      {summaries.length === 0 ? (
        <NoPointsState
          requiresPlan={requiresPlan}
          isReadOnly={isReadOnly}
          onOpenPlan={() => navigation.navigate('Plan', { workOrderId })}
          onAddPoint={() => setIsAddingPoint(true)}
        />
      ) : (
        <ScreenList
          data={filter.visibleSummaries}
          keyExtractor={summary => summary.point.id}
          renderItem={renderPoint}
          ListHeaderComponent={
            <PestsListHeader
              workOrder={workOrder}
              filter={filter}
              canAddPoint={!requiresPlan && !isReadOnly}
              onAddPoint={() => setIsAddingPoint(true)}
            />
          }
          ListEmptyComponent={
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title="Every point is checked"
              hint="Choose All to see the findings."
            />
          }
        />
      )}
      {pestPointId && (
        <PestEntrySheet
          workOrderId={workOrderId}
          pointId={pestPointId}
          onClose={() => setPestPointId(null)}
        />
      )}
      {isAddingPoint && (
        <PointNameSheet
          workOrderId={workOrderId}
          onClose={() => setIsAddingPoint(false)}
        />
      )}
    </>
  );
};

export default PestsScreen;
