import { listMissingRequirements } from '../../src/core/completion';
import fixture from '../fixtures/completionCases.json';

test.each(fixture.cases)(
  '$name',
  ({ workOrder, treatmentType, expectedMissing }) => {
    const missing = listMissingRequirements(
      { ...fixture.defaultWorkOrder, ...workOrder },
      treatmentType,
    );

    expect(missing).toEqual(expectedMissing);
  },
);
