import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatCount } from '../../../utils/text';
import { formatPlanSize } from '../planText';
import DragReadout from './DragReadout';
import MarkerLayer from './MarkerLayer';
import PlanBackground from './PlanBackground';
import PlanDrawing from './PlanDrawing';
import ScaleBar from './ScaleBar';
import usePlanGestures from './usePlanGestures';

/** One image to a screen reader, which reaches its items through ItemListSheet. */
const PlanCanvas = ({
  editor,
  plan,
  summaries,
  isSelfCrossing,
  isReadOnly,
}) => {
  const styles = useStyles();
  const { viewport, handleLayout } = editor.view;
  const isEditingOutline = editor.mode === 'outline';
  const { gesture, dragPositions } = usePlanGestures({
    viewport,
    draggableItems: isReadOnly ? [] : editor.items,
    isSnapping: editor.isSnapping,
    onTap: editor.handleTap,
    onDrop: editor.handleDrop,
  });
  // The plan has no meaningful scale until the canvas is measured.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: viewport.get().canvas.width > 0 ? 1 : 0,
  }));
  const layerProps = { viewport, dragPositions, vertices: editor.vertices };
  const label = [
    'Site plan',
    formatPlanSize(plan),
    formatCount(plan.outline.length, 'corner'),
    formatCount(summaries.length, 'point'),
  ].join(', ');

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityHint="Plan options has a list of the points and corners."
        collapsable={false}
        style={styles.canvas}
        onLayout={handleLayout}
      >
        <Animated.View aria-hidden style={[styles.layers, visibilityStyle]}>
          {plan.backgroundPhotoId && (
            <PlanBackground
              photoId={plan.backgroundPhotoId}
              widthM={plan.widthM}
              heightM={plan.heightM}
              viewport={viewport}
            />
          )}
          <PlanDrawing
            outlineColor={isSelfCrossing ? 'danger' : 'primary'}
            {...layerProps}
          />
          <MarkerLayer
            plan={plan}
            summaries={summaries}
            selectedId={editor.selectedId}
            isEditingOutline={isEditingOutline}
            {...layerProps}
          />
          <ScaleBar viewport={viewport} />
          {isEditingOutline && <DragReadout {...layerProps} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  layers: { flex: 1, pointerEvents: 'none' },
}));

export default PlanCanvas;
