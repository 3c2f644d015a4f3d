import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import {
  fitViewport,
  getCanvasCenter,
  projectPosition,
  revealPosition,
  zoomViewport,
} from '../../core/planViewport';
import { SPACING } from '../../themes/tokens';
import {
  BUTTON_COLUMN_HEIGHT,
  BUTTON_COLUMN_WIDTH,
} from './canvas/CanvasButtons';

const UNMEASURED_CANVAS = { width: 0, height: 0 };
// Half an edge label, which is centered on the plan's border at most.
const MARGIN_X = SPACING.xxl;
const MARGIN_Y = SPACING.xl;
const REVEAL_MARGIN = SPACING.md;

/** Fits the plan above the canvas buttons or between them, whichever shows it larger. */
function fitClearOfButtons(size, canvas) {
  const above = fitViewport(size, canvas, {
    left: MARGIN_X,
    top: MARGIN_Y,
    right: MARGIN_X,
    bottom: MARGIN_Y + BUTTON_COLUMN_HEIGHT,
  });
  const between = fitViewport(size, canvas, {
    left: BUTTON_COLUMN_WIDTH + SPACING.md,
    top: MARGIN_Y,
    right: BUTTON_COLUMN_WIDTH + SPACING.md,
    bottom: MARGIN_Y,
  });
  return above.scale > between.scale ? above : between;
}

function isFitted(viewport) {
  const { x, y, scale } = fitClearOfButtons(viewport, viewport.canvas);
  return viewport.x === x && viewport.y === y && viewport.scale === scale;
}

/**
 * Holds the viewport in a shared value, and reveals a newly selected item. A fitted plan follows
 * the canvas height, except during an edit or a selection, when the user may be aiming a tap.
 */
const usePlanViewport = ({ widthM, heightM }, { selectedItem, isEditing }) => {
  const [canvas, setCanvas] = useState(UNMEASURED_CANVAS);
  const viewport = useSharedValue(
    fitClearOfButtons({ widthM, heightM }, canvas),
  );

  // Not a dependency of the effect: a snapshot that moves the item must not pan under a finger.
  const updateViewport = useEffectEvent(() => {
    const current = viewport.get();
    const isSameSize =
      current.widthM === widthM &&
      current.heightM === heightM &&
      current.canvas.width === canvas.width;
    const isKept =
      isSameSize && (isEditing || Boolean(selectedItem) || !isFitted(current));
    const resized = isKept
      ? { ...current, canvas }
      : fitClearOfButtons({ widthM, heightM }, canvas);
    viewport.set(
      selectedItem
        ? revealPosition(resized, selectedItem, REVEAL_MARGIN)
        : resized,
    );
  });

  useEffect(() => {
    updateViewport();
  }, [canvas, widthM, heightM, selectedItem?.id]);

  const showPosition = position =>
    viewport.set(revealPosition(viewport.get(), position, REVEAL_MARGIN));

  const handleLayout = ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A hidden tab can measure zero, and must keep its zoom.
    if (width > 0) {
      setCanvas({ width, height });
    }
  };

  const zoomPlan = factor => {
    const current = viewport.get();
    viewport.set(
      zoomViewport(
        current,
        factor,
        selectedItem
          ? projectPosition(selectedItem, current)
          : getCanvasCenter(current),
      ),
    );
  };

  const fitPlan = () =>
    viewport.set(fitClearOfButtons({ widthM, heightM }, canvas));

  return { viewport, handleLayout, showPosition, zoomPlan, fitPlan };
};

export default usePlanViewport;
