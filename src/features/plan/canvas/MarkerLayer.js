import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {
  calculateDistanceM,
  calculateMedianSpacingM,
  getMidpoint,
  hasPosition,
  listEdges,
} from '../../../core/planGeometry';
import { clampValue } from '../../../core/planViewport';
import { OPACITY } from '../../../themes/tokens';
import EdgeLabel from './EdgeLabel';
import PlanPoint, { MARKER_SIZE } from './PlanPoint';
import VertexHandle from './VertexHandle';

const MIN_MARKER_SCALE = 0.3;

/**
 * Everything that keeps its size on screen. A pan moves this one view; its children follow only
 * the zoom. They take primitive props, so that a save re-renders only what it changed.
 */
const MarkerLayer = ({
  viewport,
  dragPositions,
  plan,
  vertices,
  summaries,
  selectedId,
  isEditingOutline,
}) => {
  const scale = useDerivedValue(() => viewport.get().scale);
  const widthPx = useDerivedValue(
    () => viewport.get().widthM * viewport.get().scale,
  );
  const heightPx = useDerivedValue(
    () => viewport.get().heightM * viewport.get().scale,
  );
  const layer = useMemo(
    () => ({ scale, widthPx, heightPx, dragPositions }),
    [scale, widthPx, heightPx, dragPositions],
  );
  const spacingM = useMemo(
    () =>
      calculateMedianSpacingM(
        summaries.map(({ point }) => point).filter(hasPosition),
        plan,
      ),
    [summaries, plan],
  );
  // Markers shrink at a zoom at which most of them would overlap.
  const markerScale = useDerivedValue(() =>
    clampValue((spacingM * scale.get()) / MARKER_SIZE, MIN_MARKER_SCALE, 1),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: viewport.get().x },
      { translateY: viewport.get().y },
    ],
  }));

  return (
    <Animated.View
      testID="plan-markers"
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      {listEdges(vertices).map(({ start, end }) => (
        <EdgeLabel
          key={start.id}
          startId={start.id}
          endId={end.id}
          lengthM={calculateDistanceM(start, end, plan)}
          layer={layer}
          {...getMidpoint(start, end)}
        />
      ))}
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, isEditingOutline && styles.dimmed]}
      >
        {summaries
          .filter(({ point }) => hasPosition(point))
          .map(({ point, level, isChecked }) => (
            <PlanPoint
              key={point.id}
              id={point.id}
              x={point.x}
              y={point.y}
              number={point.order}
              level={level}
              isChecked={isChecked}
              isSelected={point.id === selectedId}
              itemScale={point.id === selectedId ? undefined : markerScale}
              layer={layer}
            />
          ))}
      </View>
      {isEditingOutline &&
        vertices.map(({ id, x, y }, index) => (
          <VertexHandle
            key={id}
            id={id}
            x={x}
            y={y}
            isLast={index === vertices.length - 1}
            isSelected={id === selectedId}
            layer={layer}
          />
        ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({ dimmed: { opacity: OPACITY.disabled } });

export default MarkerLayer;
