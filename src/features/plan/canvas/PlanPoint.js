import { memo } from 'react';
import PointMarker from '../../../components/PointMarker';
import PlanAnchor from './PlanAnchor';
import SelectionHalo from './SelectionHalo';

export const MARKER_SIZE = 32;

const PlanPoint = ({
  number,
  level,
  isChecked,
  isSelected,
  ...anchorProps
}) => (
  <PlanAnchor {...anchorProps}>
    {isSelected && <SelectionHalo />}
    <PointMarker
      number={number}
      level={level}
      isChecked={isChecked}
      size={MARKER_SIZE}
    />
  </PlanAnchor>
);

export default memo(PlanPoint);
