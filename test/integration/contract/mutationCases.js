/**
 * One valid mutation of each type. `prerequisites` are the types that are sent before it.
 * `expected` is a part of the snapshot afterwards, with the case's `license` and `device`.
 */
const ANY_INSTANT = expect.any(String);
const COMPLETION_PREREQUISITES = [
  'workOrder.start',
  'siteData.update',
  'photo.create',
];
const GAS_PREREQUISITES = ['workOrder.start', 'productApplication.create'];

export const COORDINATOR_CASES = {
  'license.create': {
    buildPayload: ({ branch }) => ({
      holderId: branch.colleague.id,
      type: 'Heat',
      number: 'HEAT-1',
      expiresAt: '2099-01-01',
    }),
    expected: { license: { number: 'HEAT-1', status: 'active' } },
  },
  'license.update': {
    prerequisites: ['license.create'],
    values: { expiresAt: '2020-01-01' },
    expected: { license: { expiresAt: '2020-01-01', status: 'expired' } },
  },
  'workOrder.create': {
    buildPayload: ({ branch: { technician, referenceData } }) => ({
      assigneeId: technician.id,
      licenseId: technician.license.id,
      clientName: 'Test client',
      addressLabel: '1 Test Street',
      treatmentTypeId: referenceData.treatmentTypes.find(
        type => !type.requiresPlan,
      ).id,
      scheduledAt: new Date().toISOString(),
    }),
    expected: { code: expect.stringMatching(/^WO-\d+$/), status: 'pending' },
  },
  'workOrder.update': {
    values: { notes: 'Ring twice' },
    expected: { notes: 'Ring twice' },
  },
  'workOrder.cancel': { expected: { status: 'cancelled' } },
  'workOrder.resolveProblem': {
    prerequisites: ['workOrder.reportProblem'],
    expected: { problemReason: null },
  },
  'workOrder.review': {
    prerequisites: [...COMPLETION_PREREQUISITES, 'workOrder.complete'],
    expected: { reviewedAt: ANY_INSTANT },
  },
};

const DEVICE_CASES = {
  'device.create': {
    buildPayload: ({ serial }) => ({
      serial,
      deviceType: 'treatment_unit',
      bleName: 'Unit 1',
    }),
    expected: { device: { bleName: 'Unit 1' } },
  },
  'device.update': {
    prerequisites: ['device.create'],
    values: { batteryPct: 40 },
    expected: { device: { batteryPct: 40 } },
  },
};

export const FIELD_CASES = {
  'workOrder.start': {
    expected: { status: 'in_progress', startedAt: ANY_INSTANT },
  },
  'workOrder.complete': {
    prerequisites: COMPLETION_PREREQUISITES,
    expected: { status: 'completed', completedAt: ANY_INSTANT },
  },
  'workOrder.reportProblem': {
    buildPayload: () => ({ reason: 'Gate locked' }),
    expected: { problemReason: 'Gate locked' },
  },
  'siteData.update': {
    values: { areaM2: 132 },
    expected: { siteData: { areaM2: 132, volumeM3: null } },
  },
  'plan.update': {
    values: { widthM: 30 },
    expected: { plan: { widthM: 30, heightM: 15, outline: [] } },
  },
  'point.create': {
    buildPayload: () => ({ label: 'Pit', x: 0.5, y: 0.25, order: 1 }),
    expected: { points: [{ label: 'Pit', x: 0.5, y: 0.25, order: 1 }] },
  },
  'point.update': {
    prerequisites: ['point.create'],
    values: { label: 'Silo' },
    expected: { points: [{ label: 'Silo', x: 0.5 }] },
  },
  'point.delete': {
    prerequisites: ['point.create', 'reading.create', 'pestEntry.create'],
    expected: { points: [], readings: [], pestEntries: [] },
  },
  'reading.create': {
    prerequisites: ['point.create'],
    buildPayload: ({ ids }) => ({
      pointId: ids.point,
      source: 'manual',
      instrument: 'Tube',
      mode: 'instant',
      quantity: 'PH3',
      unit: 'ppm',
      value: 0.1,
      takenAt: new Date().toISOString(),
    }),
    expected: { readings: [{ quantity: 'PH3', value: 0.1 }] },
  },
  'reading.delete': {
    prerequisites: ['point.create', 'reading.create'],
    expected: { readings: [] },
  },
  'pestEntry.create': {
    prerequisites: ['point.create'],
    buildPayload: ({ ids }) => ({
      pointId: ids.point,
      species: 'Rice weevil',
      level: 2,
    }),
    expected: { pestEntries: [{ species: 'Rice weevil', level: 2 }] },
  },
  'pestEntry.delete': {
    prerequisites: ['point.create', 'pestEntry.create'],
    expected: { pestEntries: [] },
  },
  'photo.create': {
    buildPayload: () => ({
      caption: 'Door',
      takenAt: new Date().toISOString(),
    }),
    expected: { photos: [{ caption: 'Door', storageKey: expect.any(String) }] },
  },
  'photo.update': {
    prerequisites: ['photo.create'],
    values: { caption: 'Roof' },
    expected: { photos: [{ caption: 'Roof' }] },
  },
  'photo.delete': { prerequisites: ['photo.create'], expected: { photos: [] } },
  'treatmentRun.create': {
    prerequisites: ['workOrder.start', 'device.create'],
    buildPayload: ({ ids, branch }) => ({
      deviceId: ids.device,
      profileId: branch.profile.id,
      state: 'running',
    }),
    expected: { treatmentRuns: [{ state: 'running' }] },
  },
  'treatmentRun.update': {
    prerequisites: ['workOrder.start', 'device.create', 'treatmentRun.create'],
    values: { state: 'finished' },
    expected: { treatmentRuns: [{ state: 'finished' }] },
  },
  'productApplication.create': {
    prerequisites: ['workOrder.start'],
    buildPayload: ({ branch }) => ({
      productId: branch.fumigant.id,
      amount: 30,
      unit: 'g',
      appliedAt: new Date().toISOString(),
    }),
    expected: {
      underGasSince: ANY_INSTANT,
      productApplications: [{ amount: 30, product: { name: 'Test tablets' } }],
    },
  },
  'productApplication.delete': {
    prerequisites: GAS_PREREQUISITES,
    expected: { underGasSince: null, productApplications: [] },
  },
  'aeration.start': {
    prerequisites: GAS_PREREQUISITES,
    expected: { aerationStartedAt: ANY_INSTANT },
  },
  'clearance.issue': {
    prerequisites: [
      ...GAS_PREREQUISITES,
      'aeration.start',
      'point.create',
      'reading.create',
    ],
    expected: { underGasSince: null, clearedAt: ANY_INSTANT },
  },
};

export const MUTATION_CASES = {
  ...COORDINATOR_CASES,
  ...DEVICE_CASES,
  ...FIELD_CASES,
};
