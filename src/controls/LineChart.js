import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import useColors from '../hooks/styles/useColors';
import { FONTS, SPACING, TYPOGRAPHY } from '../themes/tokens';
import { buildChartLayout } from '../utils/chartLayout';

const DEFAULT_HEIGHT = 168;
const MAX_DOT_COUNT = 30;
const MIN_BAND_HEIGHT = 16;

const Series = ({ series, layout }) => {
  const colors = useColors();
  const { points, isMuted, isLive } = series;
  const color = isMuted ? colors.inputBorder : colors.primary;
  const hasLastDotOnly = isLive || points.length > MAX_DOT_COUNT;
  const dots = hasLastDotOnly ? points.slice(-1) : points;

  return (
    <G>
      {isLive && (
        <Path d={layout.buildAreaPath(points)} fill={color} opacity={0.1} />
      )}
      <Path
        d={layout.buildLinePath(points)}
        fill="none"
        stroke={color}
        strokeWidth={isMuted ? 1.25 : 2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {(!isMuted || points.length === 1) &&
        dots.map((point, index) => (
          <Circle
            key={index}
            cx={layout.scaleX(point.x)}
            cy={layout.scaleY(point.y)}
            r={isLive ? 5 : 3.5}
            fill={color}
          />
        ))}
    </G>
  );
};

const Band = ({ band, layout }) => {
  const colors = useColors();
  const { left, right, scaleX, scaleY } = layout;
  const x = band.fromX === undefined ? left : scaleX(band.fromX);
  const height = Math.max(scaleY(band.min) - scaleY(band.max), MIN_BAND_HEIGHT);

  return (
    <Rect
      x={x}
      y={scaleY((band.min + band.max) / 2) - height / 2}
      width={right - x}
      height={height}
      rx={SPACING.xs}
      fill={colors.successTint}
    />
  );
};

const Axes = ({ layout }) => {
  const colors = useColors();
  const { left, right, bottom, xTicks, yTicks } = layout;
  const { fontSize } = TYPOGRAPHY.tab;
  const textProps = {
    fontFamily: FONTS.regular,
    fontSize,
    fill: colors.textSecondary,
  };

  return (
    <G>
      <Line
        x1={left}
        x2={right}
        y1={bottom}
        y2={bottom}
        stroke={colors.border}
      />
      {yTicks.map(({ y, label }) => (
        <G key={y}>
          <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.border} />
          <Text
            x={left - SPACING.sm}
            y={y + fontSize / 3}
            textAnchor="end"
            {...textProps}
          >
            {label}
          </Text>
        </G>
      ))}
      {xTicks.map(({ x, label, anchor }) => (
        <Text
          key={x}
          x={x}
          y={bottom + SPACING.sm + fontSize}
          textAnchor={anchor}
          {...textProps}
        >
          {label}
        </Text>
      ))}
    </G>
  );
};

/**
 * Values over time. Each `x` is an instant in milliseconds, in ascending order. A muted series is
 * gray, and a live one is filled. Later series are drawn on top.
 *
 * @param {object} props
 * @param {string} props.label Read by screen readers.
 * @param {{ points: { x: number, y: number }[], isMuted?: boolean, isLive?: boolean }[]} props.series
 * @param {number[]} [props.minDomain] Values that the y axis always includes.
 * @param {number} [props.threshold] Drawn as a dashed line.
 * @param {{ min: number, max: number, fromX?: number }} [props.band] Drawn as a tinted range.
 */
const LineChart = ({
  label,
  series,
  minDomain = [],
  threshold,
  band,
  hasAxisLabels = true,
  height = DEFAULT_HEIGHT,
}) => {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const visibleSeries = series.filter(({ points }) => points.length > 0);
  const layout =
    width > 0 &&
    visibleSeries.length > 0 &&
    buildChartLayout({
      points: visibleSeries.flatMap(({ points }) => points),
      extraValues: [...minDomain, threshold, band?.min, band?.max].filter(
        Number.isFinite,
      ),
      width,
      height,
      hasAxisLabels,
    });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {layout && (
        <Svg width={width} height={height}>
          <Axes layout={layout} />
          {band && <Band band={band} layout={layout} />}
          {Number.isFinite(threshold) && (
            <Line
              x1={layout.left}
              x2={layout.right}
              y1={layout.scaleY(threshold)}
              y2={layout.scaleY(threshold)}
              stroke={colors.warning}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
          )}
          {visibleSeries.map((item, index) => (
            <Series key={index} series={item} layout={layout} />
          ))}
        </Svg>
      )}
    </View>
  );
};

export default LineChart;
