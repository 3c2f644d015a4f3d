import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SegmentedControl from '../../../controls/SegmentedControl';
import { isOutlineSelfCrossing } from '../../../core/planGeometry';
import { summarizePoints } from '../../../core/points';
import useAction from '../../../hooks/useAction';
import { SPACING } from '../../../themes/tokens';
import CanvasButtons from '../canvas/CanvasButtons';
import PlanCanvas from '../canvas/PlanCanvas';
import SavedNotice from '../canvas/SavedNotice';
import EditorPanel from '../panels/EditorPanel';
import PlanOptionsSheet from '../sheets/PlanOptionsSheet';
import usePlanEditor from '../usePlanEditor';

// Below this height the canvas needs the room of the legend, which stays in Plan options.
const MIN_LEGEND_HEIGHT = 480;
const MODES = [
  { value: 'select', label: 'Select', icon: 'cursor-default-outline' },
  { value: 'outline', label: 'Outline', icon: 'vector-polygon' },
  { value: 'point', label: 'Add point', icon: 'map-marker-plus-outline' },
];

const PlanEditor = ({ workOrder, isReadOnly }) => {
  const { id: workOrderId, plan, points } = workOrder;
  const navigation = useNavigation();
  const editor = usePlanEditor({ workOrderId, plan, points, isReadOnly });
  const { actions, view } = editor;
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const [isLegendVisible, setIsLegendVisible] = useState(false);
  const [handleUndo] = useAction(actions.undoChange);
  const summaries = useMemo(() => summarizePoints(workOrder), [workOrder]);
  const isSelfCrossing = useMemo(
    () => isOutlineSelfCrossing(plan.outline),
    [plan.outline],
  );
  const planProps = { editor, plan, summaries, isReadOnly };

  // On iOS the stack's back swipe would take a drag that starts near the left edge.
  useFocusEffect(
    useCallback(() => {
      const stack = navigation.getParent();
      stack.setOptions({ gestureEnabled: false });
      return () => stack.setOptions({ gestureEnabled: undefined });
    }, [navigation]),
  );

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) =>
        setIsLegendVisible(nativeEvent.layout.height >= MIN_LEGEND_HEIGHT)
      }
    >
      {!isReadOnly && (
        <View style={styles.modes}>
          <SegmentedControl
            label="Mode"
            options={MODES}
            value={editor.mode}
            onChange={editor.changeMode}
          />
        </View>
      )}
      <View style={styles.container}>
        <PlanCanvas isSelfCrossing={isSelfCrossing} {...planProps} />
        <CanvasButtons
          isReadOnly={isReadOnly}
          canUndo={actions.canUndo}
          onUndo={handleUndo}
          onFit={view.fitPlan}
          onZoom={view.zoomPlan}
          onOpenOptions={() => setIsOptionsSheetOpen(true)}
        />
        <SavedNotice saveCount={actions.saveCount} />
      </View>
      <EditorPanel
        isLegendVisible={isLegendVisible}
        workOrderId={workOrderId}
        {...planProps}
      />
      {isOptionsSheetOpen && (
        <PlanOptionsSheet
          workOrderId={workOrderId}
          onClose={() => setIsOptionsSheetOpen(false)}
          {...planProps}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  modes: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

export default PlanEditor;
