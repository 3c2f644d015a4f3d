import { useMemo, useState } from 'react';
import PestEntrySheet from '../../components/PestEntrySheet';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenHeader from '../../components/ScreenHeader';
import BottomBar from '../../controls/BottomBar';
import Button from '../../controls/Button';
import ButtonRow from '../../controls/ButtonRow';
import EmptyState from '../../controls/EmptyState';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SectionTitle from '../../controls/SectionTitle';
import { summarizePoints } from '../../core/points';
import useIsReadOnly from '../../hooks/useIsReadOnly';
import useWorkOrder from '../../hooks/useWorkOrder';
import PestEntrySection from './controls/PestEntrySection';
import PointActions from './controls/PointActions';
import PointPager from './controls/PointPager';
import PreviousVisitSection from './controls/PreviousVisitSection';
import ReadingHistory from './controls/ReadingHistory';

const DISPLAYED_FIELDS = [
  'clientName',
  'pestEntries',
  'points',
  'previousVisits',
  'readings',
];

const PointDetailScreen = ({ navigation, route }) => {
  const { workOrderId, pointId } = route.params;
  const workOrder = useWorkOrder(workOrderId, DISPLAYED_FIELDS);
  const isReadOnly = useIsReadOnly(workOrderId);
  const [pestSheetProps, setPestSheetProps] = useState(null);
  const summaries = useMemo(() => summarizePoints(workOrder), [workOrder]);
  const index = summaries.findIndex(({ point }) => point.id === pointId);

  if (index === -1) {
    return (
      <Screen>
        <ScreenHeader title="Point" subtitle={workOrder.clientName} />
        <ScreenScrollView>
          <EmptyState
            icon="map-marker-off-outline"
            tone="neutral"
            title="This point was deleted"
            hint="Go back to choose another point."
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const { point, pestEntries } = summaries[index];
  return (
    <Screen>
      <ScreenHeader
        title={`Point ${point.order}`}
        subtitle={workOrder.clientName}
      />
      <ReadOnlyBanner workOrderId={workOrderId} />
      <PointPager
        summaries={summaries}
        index={index}
        onSelect={id => navigation.setParams({ pointId: id })}
      />
      <ScreenScrollView key={pointId}>
        <PestEntrySection
          workOrderId={workOrderId}
          point={point}
          pestEntries={pestEntries}
          isReadOnly={isReadOnly}
        />
        <SectionTitle>Readings</SectionTitle>
        <ReadingHistory workOrderId={workOrderId} pointId={pointId} />
        <PreviousVisitSection
          workOrder={workOrder}
          point={point}
          isReadOnly={isReadOnly}
          onRepeat={initialFinding => setPestSheetProps({ initialFinding })}
        />
        {!isReadOnly && (
          <PointActions
            workOrderId={workOrderId}
            point={point}
            onDeleted={() => navigation.goBack()}
          />
        )}
      </ScreenScrollView>
      {!isReadOnly && (
        <BottomBar>
          <ButtonRow>
            <Button
              variant="outline"
              icon="bug-outline"
              label="Add pest"
              onPress={() => setPestSheetProps({})}
            />
            <Button
              icon="gauge"
              label="Take reading"
              onPress={() =>
                navigation.navigate('DeviceReading', { workOrderId, pointId })
              }
            />
          </ButtonRow>
        </BottomBar>
      )}
      {pestSheetProps && (
        <PestEntrySheet
          workOrderId={workOrderId}
          pointId={pointId}
          onClose={() => setPestSheetProps(null)}
          {...pestSheetProps}
        />
      )}
    </Screen>
  );
};

export default PointDetailScreen;
