import { useState } from 'react';
import { useStore } from 'react-redux';
import { listUncheckedPoints } from '../../core/completion';
import { getErrorMessage } from '../../core/errorMessages';
import { MAX_OUTLINE_VERTEX_COUNT, MAX_POINT_COUNT } from '../../core/limits';
import { isSamePosition } from '../../core/planGeometry';
import { buildPointEdit } from '../../core/points';
import useDeletePoint from '../../hooks/useDeletePoint';
import useSaveEdit from '../../hooks/useSaveEdit';
import useWorkOrder from '../../hooks/useWorkOrder';
import { selectWorkOrder } from '../../store/workOrderSelectors';
import { findById } from '../../utils/arrays';
import { createSerialQueue } from '../../utils/serialQueue';
import { showErrorToast } from '../../utils/toasts';
import { buildMoveEdit, buildPlanEdit, buildResizeEdits } from './planEdits';
import { isVertex } from './planItems';

const TOO_MANY_VERTICES_MESSAGE = `An outline can have ${MAX_OUTLINE_VERTEX_COUNT} corners. Delete one to add another.`;

/**
 * Saves the changes to a plan and undoes them. Actions run one at a time on the latest work order,
 * because a tap can arrive before the previous one is saved.
 */
const usePlanActions = workOrderId => {
  const store = useStore();
  const saveEdit = useSaveEdit();
  const deletePoint = useDeletePoint(workOrderId);
  const [runInSeries] = useState(createSerialQueue);
  // Each step is `{ outline }`, `{ pointId, position }`, or `{ pointId }` for an added point.
  const [undoSteps, setUndoSteps] = useState([]);
  const [saveCount, setSaveCount] = useState(0);
  const { points } = useWorkOrder(workOrderId, ['points']);
  const lastUndoStep = undoSteps.findLast(
    step => step.outline || findById(points, step.pointId),
  );

  const createAction =
    action =>
    (...args) =>
      runInSeries(() =>
        action(selectWorkOrder(store.getState(), workOrderId), ...args),
      );

  async function saveChange(edits, undoStep) {
    if (!(await saveEdit(...edits))) {
      return false;
    }
    setSaveCount(count => count + 1);
    if (undoStep) {
      setUndoSteps(steps => [...steps, undoStep]);
    }
    return true;
  }

  function setOutline(workOrder, outline) {
    return saveChange([buildPlanEdit(workOrder, { outline })], {
      outline: workOrder.plan.outline,
    });
  }

  /** Splits the edge `edgeIndex`, or appends if it is null. Resolves with whether it saved. */
  function addVertex(workOrder, position, edgeIndex) {
    const { outline } = workOrder.plan;
    if (outline.length >= MAX_OUTLINE_VERTEX_COUNT) {
      showErrorToast(TOO_MANY_VERTICES_MESSAGE);
      return false;
    }
    if (outline.some(vertex => isSamePosition(vertex, position))) {
      return false;
    }
    const index = edgeIndex === null ? outline.length : edgeIndex + 1;
    return setOutline(workOrder, outline.toSpliced(index, 0, position));
  }

  function deleteVertex(workOrder, vertexIndex) {
    return setOutline(
      workOrder,
      workOrder.plan.outline.toSpliced(vertexIndex, 1),
    );
  }

  /** Resolves with the id of the new point, or null. */
  async function addPoint(workOrder, position) {
    if (workOrder.points.length >= MAX_POINT_COUNT) {
      showErrorToast(getErrorMessage({ code: 'too_many_points' }));
      return null;
    }
    const edit = buildPointEdit({
      workOrderId,
      points: workOrder.points,
      ...position,
    });
    const pointId = edit.payload.id;
    return (await saveChange([edit], { pointId })) ? pointId : null;
  }

  /** `getPosition` takes the saved position. An item that was deleted meanwhile stays deleted. */
  async function moveItem(workOrder, item, getPosition) {
    const { outline } = workOrder.plan;
    const record = isVertex(item)
      ? outline[item.vertexIndex]
      : findById(workOrder.points, item.id);
    if (!record) {
      return;
    }
    const position = getPosition(record);
    if (isVertex(item)) {
      await setOutline(workOrder, outline.with(item.vertexIndex, position));
    } else {
      await saveChange([buildMoveEdit(workOrder, record, position)], {
        pointId: record.id,
        position: record,
      });
    }
  }

  async function resizePlan(workOrder, options) {
    const isSaved = await saveChange(buildResizeEdits(workOrder, options));
    if (isSaved) {
      // Their positions are fractions of the previous size.
      setUndoSteps([]);
    }
    return isSaved;
  }

  function setBackground(workOrder, backgroundPhotoId) {
    return saveChange([buildPlanEdit(workOrder, { backgroundPhotoId })]);
  }

  function revertStep(workOrder, { outline, pointId, position }) {
    if (outline) {
      return saveChange([buildPlanEdit(workOrder, { outline })]);
    }
    if (position) {
      const point = findById(workOrder.points, pointId);
      return saveChange([buildMoveEdit(workOrder, point, position)]);
    }
    const hasFindings = !findById(listUncheckedPoints(workOrder), pointId);
    return hasFindings
      ? deletePoint(pointId)
      : saveChange([{ type: 'point.delete', workOrderId, recordId: pointId }]);
  }

  async function undoChange(workOrder) {
    if (await revertStep(workOrder, lastUndoStep)) {
      setUndoSteps(steps => steps.filter(step => step !== lastUndoStep));
    }
  }

  return {
    saveCount,
    canUndo: Boolean(lastUndoStep),
    setOutline: createAction(setOutline),
    addVertex: createAction(addVertex),
    deleteVertex: createAction(deleteVertex),
    addPoint: createAction(addPoint),
    deletePoint,
    moveItem: createAction(moveItem),
    resizePlan: createAction(resizePlan),
    setBackground: createAction(setBackground),
    undoChange: createAction(undoChange),
  };
};

export default usePlanActions;
