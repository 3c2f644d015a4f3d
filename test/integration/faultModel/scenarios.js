/** The random input of the fault model. */
import fc from 'fast-check';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const MIN_STEP_COUNT = 10;
const MAX_STEP_COUNT = 40;

/** @param {Record<string, number>} weightsByName */
function chooseWeighted(weightsByName) {
  return fc.oneof(
    ...Object.entries(weightsByName).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  );
}

// A fault hits one call: the first of its `target` after `skipCount` of them.
const networkFault = fc.record({
  target: chooseWeighted({ push: 3, pull: 2, upload: 2 }),
  kind: chooseWeighted({
    failure: 1,
    lostResponse: 2,
    delayedRequest: 4,
    delayedResponse: 2,
    repeatedRequest: 1,
    killBefore: 1,
    killAfter: 1,
  }),
  skipCount: fc.constantFrom(0, 0, 0, 1),
});

const storageFault = fc.record({
  target: fc.constant('storage'),
  kind: fc.constantFrom('failure', 'killBefore', 'killAfter'),
  skipCount: fc.nat(8),
});

const step = fc.record({
  phoneName: chooseWeighted({ first: 5, second: 3, coordinator: 1 }),
  action: chooseWeighted({
    doNothing: 4,
    editSiteData: 10,
    addPoint: 4,
    renamePoint: 3,
    addReading: 3,
    addPestEntry: 2,
    addProductApplication: 2,
    deleteRecord: 3,
    addPhoto: 3,
    captionPhoto: 2,
    deletePhoto: 3,
    startOrder: 4,
    completeOrder: 3,
    withdrawCompletion: 1,
    resendEntries: 3,
    dismissEntry: 1,
    reassignOrder: 3,
    cancelOrder: 1,
    restartApp: 2,
    expireToken: 1,
    signIn: 3,
  }),
  // Selects the record that the action works on.
  selector: fc.nat(5),
  clockErrorMs: fc.option(fc.constantFrom(YEAR_MS, -YEAR_MS, 0), { freq: 2 }),
  fault: fc.oneof(
    { weight: 2, arbitrary: fc.constant(null) },
    { weight: 3, arbitrary: networkFault },
    { weight: 1, arbitrary: storageFault },
  ),
  isSynced: fc.boolean(),
});

export const scenarios = fc.array(step, {
  minLength: MIN_STEP_COUNT,
  maxLength: MAX_STEP_COUNT,
  size: 'max',
});
