import { formatMeasuredValue, formatMeasurement } from './quantities';

const SMALLER_UNITS = new Map([
  ['kg', 'g'],
  ['l', 'mL'],
]);
const doseFormatter = new Intl.NumberFormat(undefined, {
  maximumSignificantDigits: 3,
});

/**
 * Returns what the server copies into a new product application.
 *
 * @param {{ product: import('../api/schema').Product }} sources
 */
export function buildApplicationCopies({ product, applicator, license }) {
  const {
    name,
    registrationNumber,
    activeIngredient,
    activeIngredientPct,
    fumigant,
  } = product;
  return {
    product: {
      name,
      registrationNumber,
      activeIngredient,
      activeIngredientPct,
      fumigant,
    },
    applicatorName: applicator.displayName,
    applicatorLicenseNumber: license.number,
    createdBy: applicator.id,
  };
}

/**
 * Divides a fumigant by the volume and any other product by the area, or else by the size that is
 * known. Returns null if neither is.
 */
export function formatDose({ product, amount, unit }, { areaM2, volumeM3 }) {
  const isByVolume = volumeM3 && (product.fumigant || !areaM2);
  const [size, sizeUnit] = isByVolume ? [volumeM3, 'm³'] : [areaM2, 'm²'];
  if (!size) {
    return null;
  }
  const dose = amount / size;
  const smallerUnit = SMALLER_UNITS.get(unit.toLowerCase());
  return dose < 1 && smallerUnit
    ? `${doseFormatter.format(dose * 1000)} ${smallerUnit}/${sizeUnit}`
    : `${doseFormatter.format(dose)} ${unit}/${sizeUnit}`;
}

export function formatActiveIngredient({
  activeIngredient,
  activeIngredientPct,
}) {
  const percentage = formatMeasuredValue(activeIngredientPct);
  return `${activeIngredient} ${percentage}\u00a0%`;
}

export function formatAmount({ amount, unit }) {
  return formatMeasurement({ value: amount, unit });
}

/** Returns what the technician entered for `application`, by label. */
export function getApplicationDetails(application) {
  return {
    Amount: formatAmount(application),
    Lot: application.lot,
    Method: application.method,
    Treated: application.treatedSite,
    'Target pest': application.targetPest,
  };
}
