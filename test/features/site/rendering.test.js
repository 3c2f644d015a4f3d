import { fireEvent, screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import { listCommitsDuring } from '../../support/commitLog';
import {
  buildPhoto,
  buildPlan,
  buildPoint,
  buildReading,
  buildWorkOrder,
  TYPE_WITH_PLAN,
} from '../../support/factories';
import {
  advanceTime,
  enterText,
  openTab,
  renderWorkOrder,
} from '../../support/renderApp';

function mockComponent(path, getId = props => props.route.name) {
  const { logCommits } = require('../../support/commitLog');
  return logCommits(jest.requireActual(`../../../src/${path}`).default, getId);
}

jest.mock('../../../src/controls/TextField', () =>
  mockComponent('controls/TextField', props => props.label),
);
jest.mock('../../../src/features/workOrder/InfoScreen', () =>
  mockComponent('features/workOrder/InfoScreen'),
);
jest.mock('../../../src/features/photos/PhotosScreen', () =>
  mockComponent('features/photos/PhotosScreen'),
);
jest.mock('../../../src/features/plan/PlanScreen', () =>
  mockComponent('features/plan/PlanScreen'),
);
jest.mock('../../../src/features/devices/DevicesScreen', () =>
  mockComponent('features/devices/DevicesScreen'),
);
jest.mock('../../../src/features/pests/PestsScreen', () =>
  mockComponent('features/pests/PestsScreen'),
);
jest.mock('../../../src/components/WorkOrderCard', () =>
  mockComponent('components/WorkOrderCard', props => props.workOrder.code),
);

async function renderAllTabs() {
  const point = buildPoint();
  const workOrder = buildWorkOrder({
    status: 'in_progress',
    treatmentTypeId: TYPE_WITH_PLAN.id,
    plan: buildPlan(),
    photos: [buildPhoto()],
    points: [point],
    readings: [buildReading({ pointId: point.id })],
  });
  await renderWorkOrder(workOrder, 'Info');
  for (const name of ['Photos', 'Plan', 'Devices', 'Pests', 'Site']) {
    await openTab(name);
  }
  await enterText('Surface area', '1');
  await advanceTime(POLL_INTERVAL_MS);
}

test('a keystroke re-renders no other field, tab or list row', async () => {
  await renderAllTabs();

  const committedIds = await listCommitsDuring(() => {
    fireEvent.changeText(screen.getByLabelText('Surface area'), '12');
    return advanceTime(0);
  });

  expect(committedIds).toEqual(['Surface area']);
});
