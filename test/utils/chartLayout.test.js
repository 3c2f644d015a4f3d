import { buildChartLayout } from '../../src/utils/chartLayout';
import { NOW } from '../support/factories';

const START_MS = Date.parse(NOW);
const DAY_MS = 86400000;

function buildLayout(points, extraValues = []) {
  return buildChartLayout({
    points,
    extraValues,
    width: 320,
    height: 160,
    hasAxisLabels: true,
  });
}

test('keeps a threshold above every value inside the plot', () => {
  const layout = buildLayout([{ x: START_MS, y: 10 }], [300]);

  expect(layout.scaleY(300)).toBeGreaterThan(0);
});

test('labels a range of days with dates', () => {
  const layout = buildLayout([
    { x: START_MS, y: 0 },
    { x: START_MS + 3 * DAY_MS, y: 1 },
  ]);

  expect(layout.xTicks.map(tick => tick.label)).toEqual([
    'Jan 9',
    'Jan 10',
    'Jan 11',
  ]);
});

test('places equal points at finite coordinates', () => {
  const points = Array(2).fill({ x: START_MS, y: 0 });

  expect(buildLayout(points).buildLinePath(points)).not.toContain('NaN');
});
