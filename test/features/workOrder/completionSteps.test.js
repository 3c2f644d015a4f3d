import { listCompletionSteps } from '../../../src/features/workOrder/completionSteps';
import { buildTreatmentType, buildWorkOrder } from '../../support/factories';
import {
  buildClearedOrder,
  buildFumigatedOrder,
} from '../../support/fumigation';

test.each([
  ['no product', buildWorkOrder(), false, []],
  ['a required product', buildWorkOrder(), true, ['Record the product']],
  [
    'a fumigant on any type',
    buildFumigatedOrder(),
    false,
    ['Aerate and issue clearance'],
  ],
  [
    'a cleared fumigation',
    buildClearedOrder(),
    true,
    ['Products', 'Clearance'],
  ],
])(
  'lists the treatment steps for %s',
  (_name, workOrder, requiresProduct, expected) => {
    const treatmentType = buildTreatmentType({ requiresProduct });

    const steps = listCompletionSteps({ workOrder, treatmentType, draft: {} });

    expect(
      steps
        .filter(step => step.screen === 'TreatmentRecord')
        .map(step => step.title),
    ).toEqual(expected);
  },
);
