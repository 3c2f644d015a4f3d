import AppText from '../../../controls/AppText';
import {
  calculateOutlineArea,
  isOutlineClosed,
} from '../../../core/planGeometry';
import { joinDetails } from '../../../utils/text';
import { formatArea } from '../planText';
import MarkerLegend from './MarkerLegend';
import Panel from './Panel';

function describeOutline(plan) {
  if (!isOutlineClosed(plan.outline)) {
    return 'No outline';
  }
  const areaM2 = calculateOutlineArea(plan);
  return areaM2 === null ? 'The outline crosses itself' : formatArea(areaM2);
}

function getHint({ hasPoints, isReadOnly }) {
  if (!hasPoints) {
    return isReadOnly ? 'No points' : 'Choose Add point to place one.';
  }
  return isReadOnly ? 'Tap a point to see it.' : 'Tap a point, or drag it.';
}

const OverviewPanel = ({ plan, hasPoints, isReadOnly, isLegendVisible }) => (
  <Panel>
    <AppText variant="label">
      {joinDetails([describeOutline(plan), getHint({ hasPoints, isReadOnly })])}
    </AppText>
    {isLegendVisible && <MarkerLegend />}
  </Panel>
);

export default OverviewPanel;
