import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/controls/DoubleTapGuard';
import { MAX_POINT_COUNT } from '../../../src/core/limits';
import { buildPoint } from '../../support/factories';
import {
  dragFinger,
  getItemLocation,
  getLocation,
  renderPlan,
  startPan,
  startPinch,
} from '../../support/planGestures';
import { advanceTime } from '../../support/renderApp';

const mockHandleCommit = jest.fn();
const mockRenderMarker = jest.fn(() => null);

jest.mock('../../../src/features/plan/PlanScreen', () => {
  const { Profiler } = require('react');
  const { default: PlanScreen } = jest.requireActual(
    '../../../src/features/plan/PlanScreen',
  );
  return props => (
    <Profiler id="plan" onRender={mockHandleCommit}>
      <PlanScreen {...props} />
    </Profiler>
  );
});
jest.mock(
  '../../../src/components/PointMarker',
  () => props => mockRenderMarker(props.number),
);

const POINTS = Array.from({ length: MAX_POINT_COUNT }, (_, index) =>
  buildPoint({
    order: index + 1,
    x: (index % 20) / 20,
    y: Math.floor(index / 20) / 15,
  }),
);
const FIRST_POINT_LOCATION = getLocation(0, 0);
const FRAMES = [1, 2, 3, 4, 5];

test.each([
  {
    name: 'pan',
    startGesture: () => startPan(getLocation(10, 14)),
    buildEvent: frame => ({ translationX: 5 * frame, translationY: 0 }),
  },
  {
    name: 'pinch',
    startGesture: () => startPinch(getLocation(10, 10)),
    buildEvent: frame => ({ scale: 1 + frame / 20 }),
  },
  {
    name: 'drag',
    startGesture: () => startPan(FIRST_POINT_LOCATION),
    buildEvent: frame => getLocation(frame, frame),
  },
])(
  'a $name with 200 points causes no React commit',
  async ({ startGesture, buildEvent }) => {
    await renderPlan({ points: POINTS });
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    expect(mockHandleCommit).toHaveBeenCalled();
    mockHandleCommit.mockClear();

    const { updateGesture } = await startGesture();
    for (const frame of FRAMES) {
      await updateGesture(buildEvent(frame));
    }

    expect(getItemLocation(POINTS[0].id)).not.toEqual(FIRST_POINT_LOCATION);
    expect(mockHandleCommit).not.toHaveBeenCalled();
  },
);

test('saving and syncing one of 200 points re-renders one marker', async () => {
  const { syncWorkOrder } = await renderPlan({ points: POINTS });
  mockRenderMarker.mockClear();

  await dragFinger(FIRST_POINT_LOCATION, getLocation(10, 14));
  await syncWorkOrder();

  expect(mockRenderMarker.mock.calls).toEqual([[1]]);
});
