import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as planGeometry from '../../../src/core/planGeometry';
import * as planGrid from '../../../src/core/planGrid';
import * as planHitTest from '../../../src/core/planHitTest';
import * as planViewport from '../../../src/core/planViewport';
import * as paths from '../../../src/features/plan/canvas/paths';
import { renderPlan } from '../../support/planGestures';

const WORKLETS = Object.entries({
  ...planGeometry,
  ...planGrid,
  ...planHitTest,
  ...planViewport,
  ...paths,
}).filter(([, value]) => value.__workletHash);

/** Returns what `worklet` captures that would fail on a phone's UI thread, though not in Jest. */
function listUnusableCaptures(worklet) {
  return Object.values(worklet.__closure ?? []).flatMap(value => {
    if (value?.__workletHash) {
      return listUnusableCaptures(value);
    }
    return value === undefined || typeof value === 'function' ? [value] : [];
  });
}

test.each(WORKLETS)('%s calls only worklets', (_name, worklet) => {
  expect(listUnusableCaptures(worklet)).toHaveLength(0);
});

test.each(['plan-tap', 'plan-pan', 'plan-pinch'])(
  'every callback of %s is a worklet',
  async testId => {
    await renderPlan();

    const { isWorklet } = getByGestureTestId(testId).handlers;

    expect(new Set(Object.values(isWorklet))).toEqual(new Set([true]));
  },
);
