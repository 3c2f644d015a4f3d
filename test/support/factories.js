import { buildEmptySnapshot } from '../../src/core/emptySnapshot';
import { generateId } from '../../src/utils/ids';

export const NOW = '2027-01-08T09:00:00.000Z';
export const PHOTO_URI = 'data:image/jpeg;base64,/9j/2Q==';

export const BRANCH = {
  id: generateId(),
  name: 'Test branch',
  timeZone: 'UTC',
  retentionYears: 3,
  createdAt: NOW,
};

export function buildUser(overrides) {
  const id = generateId();
  return {
    id,
    authId: id,
    branchId: BRANCH.id,
    displayName: 'Test User',
    email: `${id}@example.com`,
    role: 'technician',
    isActive: true,
    hasPassword: false,
    createdAt: NOW,
    erasedAt: null,
    ...overrides,
  };
}

export const TECHNICIAN = buildUser({ displayName: 'Test Technician' });
export const COORDINATOR = buildUser({
  displayName: 'Test Coordinator',
  role: 'coordinator',
});

export function buildLicense(overrides) {
  return {
    id: generateId(),
    branchId: BRANCH.id,
    holderId: TECHNICIAN.id,
    type: 'Fumigation',
    number: 'FUM-1',
    expiresAt: '2030-01-01',
    fieldEditedAt: null,
    ...overrides,
  };
}

export const LICENSE = buildLicense();

export function buildTreatmentType(overrides) {
  return {
    id: generateId(),
    branchId: BRANCH.id,
    name: 'General inspection',
    requiresPlan: false,
    requiresProduct: false,
    deviceTypes: ['gas_meter', 'thermo_hygrometer'],
    exposureTarget: null,
    isArchived: false,
    fieldEditedAt: null,
    ...overrides,
  };
}

export const TYPE_WITHOUT_PLAN = buildTreatmentType();
export const TYPE_WITH_PLAN = buildTreatmentType({
  name: 'Heat treatment',
  requiresPlan: true,
  deviceTypes: ['treatment_unit', 'thermo_hygrometer'],
});

/** A pending work order of TECHNICIAN under LICENSE. `siteData` is merged into the empty one. */
export function buildWorkOrder({ siteData, ...overrides } = {}) {
  const workOrder = buildEmptySnapshot({
    id: generateId(),
    code: 'WO-1001',
    version: generateId(),
    branchId: BRANCH.id,
    licenseId: LICENSE.id,
    assigneeId: TECHNICIAN.id,
    clientName: 'Test client',
    addressLabel: '1 Test Street',
    treatmentTypeId: TYPE_WITHOUT_PLAN.id,
    scheduledAt: NOW,
    updatedAt: NOW,
    ...overrides,
  });
  return { ...workOrder, siteData: { ...workOrder.siteData, ...siteData } };
}

function buildRecord(fields) {
  return { id: generateId(), createdBy: TECHNICIAN.id, ...fields };
}

export function buildPhoto(overrides) {
  return buildRecord({
    storageKey: 'photo.jpg',
    caption: '',
    takenAt: NOW,
    width: 2048,
    height: 1536,
    isInherited: false,
    ...overrides,
  });
}

export function buildPlan(overrides) {
  const outline = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ];
  return {
    widthM: 20,
    heightM: 15,
    outline,
    backgroundPhotoId: null,
    ...overrides,
  };
}

export function buildPoint(overrides) {
  return buildRecord({
    seriesPointId: generateId(),
    label: '',
    x: 0.5,
    y: 0.5,
    order: 1,
    ...overrides,
  });
}

export function buildReading(overrides) {
  return buildRecord({
    deviceId: null,
    source: 'device',
    instrument: '',
    mode: 'stabilized',
    quantity: 'PH3',
    unit: 'ppm',
    value: 12,
    isUnstable: false,
    trend: null,
    takenAt: NOW,
    ...overrides,
  });
}

export function buildPestEntry(overrides) {
  return buildRecord({
    species: 'Rice weevil',
    level: 2,
    note: '',
    createdAt: NOW,
    ...overrides,
  });
}
