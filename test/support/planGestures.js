import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { buildPlan, buildWorkOrder, TYPE_WITH_PLAN } from './factories';
import { advanceTime, renderWorkOrder } from './renderApp';

// On this canvas the 20 × 15 m plan of buildPlan is fitted at ORIGIN with PIXELS_PER_METER.
const CANVAS = { width: 464, height: 508 };
const ORIGIN = { x: 32, y: 24 };
const PIXELS_PER_METER = 20;
const FRAME_DURATION_MS = 17;
const DEFAULT_EVENT = {
  numberOfPointers: 1,
  translationX: 0,
  translationY: 0,
  scale: 1,
};
const TOUCHES_MOVE_EVENT_TYPE = 2;

/** Lets an update pass from shared values to React and back. */
async function advanceFrames() {
  await advanceTime(2 * FRAME_DURATION_MS);
  await advanceTime(2 * FRAME_DURATION_MS);
}

/** Returns the canvas location of a spot on the fitted plan. */
export function getLocation(xM, yM) {
  return {
    x: ORIGIN.x + xM * PIXELS_PER_METER,
    y: ORIGIN.y + yM * PIXELS_PER_METER,
  };
}

/** Opens the Plan tab of a work order that has the fields `overrides`. */
export async function renderPlan(overrides) {
  const workOrder = buildWorkOrder({
    status: 'in_progress',
    treatmentTypeId: TYPE_WITH_PLAN.id,
    plan: buildPlan(),
    ...overrides,
  });
  const app = await renderWorkOrder(workOrder, 'Plan');
  if (workOrder.plan) {
    fireEvent(screen.getByLabelText(/^Site plan/), 'layout', {
      nativeEvent: { layout: CANVAS },
    });
    await advanceFrames();
  }

  /** Also lets the canvas draw the pulled snapshot. */
  async function syncWorkOrder() {
    const snapshot = await app.syncWorkOrder();
    await advanceFrames();
    return snapshot;
  }

  return { ...app, syncWorkOrder };
}

/** Unlike fireGestureHandler, this leaves the gesture active until `endGesture`. */
async function startGesture(testId, initialEvent) {
  const { handlerTag } = getByGestureTestId(testId);
  const emitEvent = async (name, event) => {
    act(() => {
      DeviceEventEmitter.emit(name, {
        handlerTag,
        ...DEFAULT_EVENT,
        ...initialEvent,
        ...event,
      });
    });
    await advanceFrames();
  };
  const changeState = (oldState, state) =>
    emitEvent('onGestureHandlerStateChange', { oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    updateGesture: event =>
      emitEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...event }),
    endGesture: (state = State.END) => changeState(State.ACTIVE, state),
  };
}

export async function tapCanvas(location) {
  const { endGesture } = await startGesture('plan-tap', location);
  await endGesture();
}

export function startPan(location) {
  return startGesture('plan-pan', location);
}

/** Moves a finger without lifting it. */
export async function startDrag(from, to) {
  const gesture = await startPan(from);
  await gesture.updateGesture({
    ...to,
    translationX: to.x - from.x,
    translationY: to.y - from.y,
  });
  return gesture;
}

/** Puts two fingers on either side of `focus`. */
export async function startPinch({ x, y }) {
  const gesture = await startGesture('plan-pinch', { numberOfPointers: 2 });
  await gesture.updateGesture({
    eventType: TOUCHES_MOVE_EVENT_TYPE,
    allTouches: [
      { x: x - 50, y },
      { x: x + 50, y },
    ],
  });
  return gesture;
}

export async function dragFinger(from, to) {
  const { endGesture } = await startDrag(from, to);
  await endGesture();
}

/** Returns the canvas location at which a point or a vertex is drawn. */
export function getItemLocation(itemId) {
  const [layer, item] = ['plan-markers', `plan-item-${itemId}`].map(testId => {
    const view = screen.getByTestId(testId, { includeHiddenElements: true });
    return Object.assign({}, ...getAnimatedStyle(view).transform);
  });
  return {
    x: layer.translateX + item.translateX,
    y: layer.translateY + item.translateY,
  };
}
