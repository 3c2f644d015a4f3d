import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { RECTANGLE_OUTLINE } from '../../../core/planGeometry';
import useColors from '../../../hooks/styles/useColors';
import { buildExteriorPath, buildGridPath, buildOutlinePath } from './paths';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const MAJOR_LINE_INTERVAL = 5;

/** The grid and the outline. The SVG always has the size of the canvas. */
const PlanDrawing = ({ viewport, dragPositions, vertices, outlineColor }) => {
  const colors = useColors();
  const minorGridProps = useAnimatedProps(() => ({
    d: buildGridPath(viewport.get(), 1),
  }));
  const majorGridProps = useAnimatedProps(() => ({
    d: buildGridPath(viewport.get(), MAJOR_LINE_INTERVAL),
  }));
  const exteriorProps = useAnimatedProps(() => ({
    d: buildExteriorPath(viewport.get()),
  }));
  const borderProps = useAnimatedProps(() => ({
    d: buildOutlinePath(RECTANGLE_OUTLINE, viewport.get()),
  }));
  const outlineProps = useAnimatedProps(() => {
    const outline = vertices.map(
      vertex => dragPositions.get()[vertex.id] ?? vertex,
    );
    return { d: buildOutlinePath(outline, viewport.get()) };
  });

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={minorGridProps}
        fill="none"
        stroke={colors.border}
        strokeOpacity={0.45}
      />
      <AnimatedPath
        animatedProps={majorGridProps}
        fill="none"
        stroke={colors.border}
      />
      <AnimatedPath
        animatedProps={exteriorProps}
        fill={colors.background}
        fillOpacity={0.65}
        fillRule="evenodd"
      />
      <AnimatedPath
        animatedProps={borderProps}
        fill="none"
        stroke={colors.inputBorder}
        strokeOpacity={0.5}
      />
      <AnimatedPath
        animatedProps={outlineProps}
        fill={colors[outlineColor]}
        fillOpacity={0.08}
        stroke={colors[outlineColor]}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default memo(PlanDrawing);
