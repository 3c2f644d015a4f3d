/** Factories for a fumigation on the morning of NOW. */
import { buildApplicationCopies } from '../../src/core/products';
import { generateId } from '../../src/utils/ids';
import {
  buildPoint,
  buildReading,
  buildWorkOrder,
  LICENSE,
  TECHNICIAN,
} from './factories';

/** Returns the instant of "HH:mm" or "HH:mm:ss" on the day of NOW. */
export function buildInstant(time) {
  return new Date(`2027-01-08T${time}Z`).toISOString();
}

export function buildProduct(overrides) {
  return {
    id: generateId(),
    name: 'Test tablets',
    registrationNumber: 'REG-1',
    activeIngredient: 'Test phosphide',
    activeIngredientPct: 56,
    defaultUnit: 'kg',
    defaultMethod: 'Probe',
    fumigant: { gas: 'PH3', clearanceLimit: 0.3, unit: 'ppm' },
    isArchived: false,
    fieldEditedAt: null,
    ...overrides,
  };
}

export const FUMIGANT = buildProduct();
export const POINT = buildPoint({ label: 'Intake pit' });

export function buildApplication({ product = FUMIGANT, ...overrides } = {}) {
  return {
    id: generateId(),
    productId: product.id,
    amount: 3,
    unit: 'kg',
    lot: '',
    method: '',
    treatedSite: '',
    targetPest: '',
    appliedAt: buildInstant('06:00'),
    ...buildApplicationCopies({
      product,
      applicator: TECHNICIAN,
      license: LICENSE,
    }),
    ...overrides,
  };
}

export function buildGasReading(value, time) {
  return buildReading({
    pointId: POINT.id,
    value,
    takenAt: buildInstant(time),
  });
}

/** FUMIGANT was applied at 06:00. */
export function buildFumigatedOrder(overrides) {
  return buildWorkOrder({
    status: 'in_progress',
    startedAt: buildInstant('05:00'),
    points: [POINT],
    productApplications: [buildApplication()],
    underGasSince: buildInstant('06:00'),
    ...overrides,
  });
}

/** Aeration began at 07:00. */
export function buildAeratedOrder(overrides) {
  const startedAt = buildInstant('07:00');
  return buildFumigatedOrder({
    aerationStartedAt: startedAt,
    lastAeratedAt: startedAt,
    ...overrides,
  });
}

/** Cleared at 08:30, on a reading from 08:00. */
export function buildClearedOrder(overrides) {
  return buildAeratedOrder({
    readings: [buildGasReading(0.1, '08:00')],
    underGasSince: null,
    clearedAt: buildInstant('08:30'),
    clearedBy: TECHNICIAN.id,
    ...overrides,
  });
}
