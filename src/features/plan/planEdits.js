import { convertPosition, hasPosition } from '../../core/planGeometry';

export function buildPlanEdit(workOrder, values) {
  return {
    type: 'plan.update',
    workOrderId: workOrder.id,
    record: workOrder.plan,
    values,
  };
}

export function buildMoveEdit(workOrder, point, { x, y }) {
  return {
    type: 'point.update',
    workOrderId: workOrder.id,
    recordId: point.id,
    record: point,
    values: { x, y },
  };
}

/** Positions are fractions of the plan, so keeping the lengths changes every position. */
export function buildResizeEdits(workOrder, { size, isRescaled }) {
  if (isRescaled) {
    return [buildPlanEdit(workOrder, size)];
  }
  const { plan, points } = workOrder;
  const outline = plan.outline.map(vertex =>
    convertPosition(vertex, plan, size),
  );
  return [
    buildPlanEdit(workOrder, { ...size, outline }),
    ...points
      .filter(hasPosition)
      .map(point =>
        buildMoveEdit(workOrder, point, convertPosition(point, plan, size)),
      ),
  ];
}
