import Button from '../../../controls/Button';
import EmptyState from '../../../controls/EmptyState';
import ScreenScrollView from '../../../controls/ScreenScrollView';

const NoPointsState = ({
  requiresPlan,
  isReadOnly,
  onOpenPlan,
  onAddPoint,
}) => {
  if (isReadOnly) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="bug-outline"
          tone="neutral"
          title="No findings"
          hint="No points or pests were recorded on this order."
        />
      </ScreenScrollView>
    );
  }

  const nextStep = requiresPlan
    ? 'Place them on the plan first.'
    : 'Add one for each room, trap or bait station that you check.';
  return (
    <ScreenScrollView>
      <EmptyState
        icon="bug-outline"
        title="No points yet"
        hint={`Pests are recorded at points. ${nextStep}`}
      >
        {requiresPlan ? (
          <Button
            variant="outline"
            icon="floor-plan"
            label="Open the plan"
            onPress={onOpenPlan}
          />
        ) : (
          <Button
            variant="outline"
            icon="map-marker-plus-outline"
            label="Add point"
            onPress={onAddPoint}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
};

export default NoPointsState;
