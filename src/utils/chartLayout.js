import { scaleLinear, scaleTime } from 'd3-scale';
import { area, line } from 'd3-shape';
import { formatDayAndMonth, formatTime } from './dates';
import { formatNumber } from './numbers';

const PADDING = 8;
const X_LABEL_HEIGHT = 26;
const X_LABEL_WIDTH = 64;
const CHARACTER_WIDTH = 7.5;
const Y_TICK_COUNT = 3;
const MAX_TICK_FRACTION_DIGITS = 6;

function getExtent(values) {
  return [Math.min(...values), Math.max(...values)];
}

function formatTimeTick(date) {
  const isMidnight = date.getHours() === 0 && date.getMinutes() === 0;
  return isMidnight ? formatDayAndMonth(date) : formatTime(date);
}

function listTimeTicks(scaleX) {
  const [left, right] = scaleX.range();
  const maxCount = Math.max(1, Math.floor((right - left) / X_LABEL_WIDTH));
  const wholeMinutes = scaleX
    .ticks(maxCount)
    .filter(date => date.getTime() % 60000 === 0);
  const dates = wholeMinutes.length > 0 ? wholeMinutes : [scaleX.domain()[0]];
  const step = Math.ceil(dates.length / maxCount);

  return dates
    .filter((_, index) => index % step === 0)
    .map(date => ({
      x: scaleX(date),
      label: formatTimeTick(date),
      anchor: right - scaleX(date) < X_LABEL_WIDTH / 3 ? 'end' : 'middle',
    }));
}

/** Returns the plot area, scales and ticks of a line chart that also shows `extraValues`. */
export function buildChartLayout({
  points,
  extraValues,
  width,
  height,
  hasAxisLabels,
}) {
  const bottom = height - (hasAxisLabels ? X_LABEL_HEIGHT : PADDING);
  const scaleY = scaleLinear(
    getExtent([...points.map(point => point.y), ...extraValues]),
    [bottom, PADDING],
  ).nice(Y_TICK_COUNT);
  const yTicks = (hasAxisLabels ? scaleY.ticks(Y_TICK_COUNT) : []).map(
    value => ({
      y: scaleY(value),
      label: formatNumber(value, MAX_TICK_FRACTION_DIGITS),
    }),
  );

  const labelLength = Math.max(0, ...yTicks.map(tick => tick.label.length));
  const left = PADDING + labelLength * CHARACTER_WIDTH;
  const right = width - PADDING;
  const scaleX = scaleTime(getExtent(points.map(point => point.x)), [
    left,
    right,
  ]);
  const getX = point => scaleX(point.x);
  const getY = point => scaleY(point.y);

  return {
    left,
    right,
    bottom,
    scaleX,
    scaleY,
    xTicks: hasAxisLabels ? listTimeTicks(scaleX) : [],
    yTicks,
    buildLinePath: line(getX, getY),
    buildAreaPath: area(getX, bottom, getY),
  };
}
