import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { getMidpoint, isSamePosition } from '../../../core/planGeometry';
import { constrainPosition } from '../../../core/planGrid';
import { findNearestItem, HIT_RADIUS_PX } from '../../../core/planHitTest';
import {
  panViewport,
  projectPosition,
  unprojectLocation,
  zoomViewport,
} from '../../../core/planViewport';

// A gloved finger rolls further and rests longer than a bare one.
const TAP_SLOP_PX = 12;
const MAX_TAP_DURATION_MS = 1500;

function omitKey(object, key) {
  'worklet';
  const result = { ...object };
  delete result[key];
  return result;
}

/** Keeps the override if another drag has moved the item since it was dropped at `position`. */
function removeOverride(dragPositions, { id, position }) {
  'worklet';
  const override = dragPositions.get()[id];
  if (override && isSamePosition(override, position)) {
    dragPositions.set(omitKey(dragPositions.get(), id));
  }
}

/**
 * One finger drags the item under it, or else pans; two fingers pan and zoom. All of it runs on
 * the UI thread, and only a tap or a drop reaches React.
 *
 * `dragPositions` overrides saved positions by item id, from the start of a drag until the result
 * of `onDrop` has rendered. So a snapshot cannot move a dragged item, a dropped item does not jump
 * back while it is saved, and it returns if the save fails.
 */
const usePlanGestures = ({
  viewport,
  draggableItems,
  isSnapping,
  onTap,
  onDrop,
}) => {
  // `{ item, offset }` from touch down on an item. `offset` leads from the finger to its center.
  const drag = useSharedValue(null);
  const dragPositions = useSharedValue({});
  // From the touches, because a pinch's focalX and focalY have a different origin on the web.
  const pinchFocus = useSharedValue({ x: 0, y: 0 });
  // Drops whose save has ended, as `{ id, position }`.
  const [settledDrops, setSettledDrops] = useState([]);

  // Runs after the effects of the items, which pass their saved positions to the UI thread.
  useEffect(() => {
    if (settledDrops.length > 0) {
      settledDrops.forEach(drop =>
        scheduleOnUI(removeOverride, dragPositions, drop),
      );
      setSettledDrops(drops => drops.slice(settledDrops.length));
    }
  }, [dragPositions, settledDrops]);

  const handleDrop = async (item, position) => {
    await onDrop(item, position);
    setSettledDrops(drops => [...drops, { id: item.id, position }]);
  };

  const cancelDrag = () => {
    'worklet';
    if (drag.get()) {
      dragPositions.set(omitKey(dragPositions.get(), drag.get().item.id));
      drag.set(null);
    }
  };

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .maxDistance(TAP_SLOP_PX)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      if (numberOfTouches > 1) {
        stateManager.fail();
      }
    })
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) {
        scheduleOnRN(onTap, { x, y }, viewport.get());
      }
    });

  const pan = Gesture.Pan()
    .withTestId('plan-pan')
    .minDistance(TAP_SLOP_PX)
    .averageTouches(true)
    .onBegin(event => {
      const items = draggableItems.map(item => ({
        ...item,
        ...dragPositions.get()[item.id],
      }));
      const item = findNearestItem(items, event, viewport.get(), HIT_RADIUS_PX);
      if (item) {
        const center = projectPosition(item, viewport.get());
        drag.set({
          item,
          offset: { x: center.x - event.x, y: center.y - event.y },
        });
      }
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) {
        cancelDrag();
      }
      if (!drag.get()) {
        viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }));
        return;
      }
      const { item, offset } = drag.get();
      const position = unprojectLocation(
        { x: x + offset.x, y: y + offset.y },
        viewport.get(),
      );
      dragPositions.set({
        ...dragPositions.get(),
        [item.id]: constrainPosition(position, viewport.get(), isSnapping),
      });
    })
    .onEnd((_event, isSuccess) => {
      const item = drag.get()?.item;
      const position = item && dragPositions.get()[item.id];
      if (position && isSuccess) {
        scheduleOnRN(handleDrop, item, position);
      } else if (position) {
        cancelDrag();
      }
    })
    .onFinalize(() => {
      drag.set(null);
    });

  const pinch = Gesture.Pinch()
    .withTestId('plan-pinch')
    .onStart(cancelDrag)
    .onTouchesMove(({ allTouches }) => {
      if (allTouches.length > 1) {
        pinchFocus.set(getMidpoint(allTouches[0], allTouches[1]));
      }
    })
    .onChange(({ scaleChange, numberOfPointers }) => {
      // The gesture stays active after one finger lifts.
      if (numberOfPointers > 1) {
        viewport.set(
          zoomViewport(viewport.get(), scaleChange, pinchFocus.get()),
        );
      }
    });

  return {
    gesture: Gesture.Race(tap, Gesture.Simultaneous(pan, pinch)),
    dragPositions,
  };
};

export default usePlanGestures;
