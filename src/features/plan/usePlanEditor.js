import { useMemo, useState } from 'react';
import {
  getMidpoint,
  hasPosition,
  isOutlineClosed,
  isSamePosition,
  RECTANGLE_OUTLINE,
} from '../../core/planGeometry';
import { constrainPosition, stepPosition } from '../../core/planGrid';
import {
  findEdgeIndex,
  findNearestItem,
  HIT_RADIUS_PX,
  isNearPlan,
  NARROW_HIT_RADIUS_PX,
} from '../../core/planHitTest';
import {
  clampPosition,
  getCanvasCenter,
  unprojectLocation,
} from '../../core/planViewport';
import { findById } from '../../utils/arrays';
import { showErrorToast } from '../../utils/toasts';
import { getVertexId, listPointItems, listVertexItems } from './planItems';
import usePlanActions from './usePlanActions';
import usePlanViewport from './usePlanViewport';

const OUTSIDE_PLAN_MESSAGE =
  'That is outside the plan. To make room, change its size in Plan options.';

/** Returns a position for a vertex that is appended without a tap. A closed shape is kept. */
function suggestVertex(outline) {
  if (isOutlineClosed(outline)) {
    return getMidpoint(outline.at(-1), outline[0]);
  }
  return RECTANGLE_OUTLINE.find(
    corner => !outline.some(vertex => isSamePosition(vertex, corner)),
  );
}

/** Holds the mode and the selection, and decides what each tap, drop and button does. */
const usePlanEditor = ({ workOrderId, plan, points, isReadOnly }) => {
  const actions = usePlanActions(workOrderId);
  const [chosenMode, setChosenMode] = useState(
    isOutlineClosed(plan.outline) ? 'select' : 'outline',
  );
  const [selectedId, setSelectedId] = useState(null);
  const [isSnapEnabled, setIsSnapEnabled] = useState(true);
  const mode = isReadOnly ? 'select' : chosenMode;
  const isSnapping = mode === 'outline' && isSnapEnabled;
  const vertices = useMemo(() => listVertexItems(plan.outline), [plan.outline]);
  const items = mode === 'outline' ? vertices : listPointItems(points);
  const selectedItem = findById(items, selectedId);
  const unplacedPoints = points.filter(point => !hasPosition(point));
  const pointToPlace =
    mode === 'point' ? findById(unplacedPoints, selectedId) : undefined;
  const view = usePlanViewport(plan, {
    selectedItem,
    isEditing: mode !== 'select',
  });

  function changeMode(newMode, itemId = null) {
    setChosenMode(newMode);
    setSelectedId(itemId);
  }

  /** A point without a position is placed by the next tap. */
  function selectPoint(point) {
    changeMode(hasPosition(point) ? 'select' : 'point', point.id);
  }

  function getCenterPosition() {
    const viewport = view.viewport.get();
    return clampPosition(
      unprojectLocation(getCanvasCenter(viewport), viewport),
    );
  }

  function placePoint(position) {
    const nextPoint = unplacedPoints.find(point => point !== pointToPlace);
    setSelectedId((nextPoint ?? pointToPlace).id);
    return actions.moveItem(pointToPlace, () => position);
  }

  function addItemAt(location, viewport) {
    if (!isNearPlan(location, viewport)) {
      showErrorToast(OUTSIDE_PLAN_MESSAGE);
      return;
    }
    const position = constrainPosition(
      unprojectLocation(location, viewport),
      viewport,
      isSnapping,
    );
    setSelectedId(null);
    if (pointToPlace) {
      placePoint(position);
    } else if (mode === 'point') {
      actions.addPoint(position);
    } else {
      actions.addVertex(
        position,
        findEdgeIndex(plan.outline, location, viewport),
      );
    }
  }

  function handleTap(location, viewport) {
    const radiusPx = mode === 'select' ? HIT_RADIUS_PX : NARROW_HIT_RADIUS_PX;
    const item = findNearestItem(items, location, viewport, radiusPx);
    if (item || mode === 'select') {
      setSelectedId(item?.id ?? null);
    } else {
      addItemAt(location, viewport);
    }
  }

  function handleDrop(item, position) {
    return actions.moveItem(item, () => position);
  }

  function stepSelectedItem(direction) {
    return actions.moveItem(selectedItem, savedPosition => {
      const position = stepPosition(
        savedPosition,
        direction,
        view.viewport.get(),
      );
      view.showPosition(position);
      return position;
    });
  }

  async function addPointAtCenter() {
    changeMode('select', await actions.addPoint(getCenterPosition()));
  }

  async function appendVertex() {
    if (await actions.addVertex(suggestVertex(plan.outline), null)) {
      changeMode('outline', getVertexId(plan.outline.length));
    }
  }

  return {
    actions,
    view,
    mode,
    vertices,
    items,
    selectedId,
    selectedItem,
    unplacedPoints,
    pointToPlace,
    isSnapEnabled,
    isSnapping,
    setIsSnapEnabled,
    changeMode,
    selectPoint,
    clearSelection: () => setSelectedId(null),
    handleTap,
    handleDrop,
    stepSelectedItem,
    addPointAtCenter,
    placePointAtCenter: () => placePoint(getCenterPosition()),
    appendVertex,
  };
};

export default usePlanEditor;
