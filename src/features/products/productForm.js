import { formatDecimalField, parseDecimalField } from '../../core/decimalRules';
import { isSameSymbol, QUANTITIES } from '../../core/quantities';

export const NEW_PRODUCT = {
  name: '',
  registrationNumber: '',
  activeIngredient: '',
  activeIngredientPct: null,
  defaultUnit: '',
  defaultMethod: '',
  fumigant: null,
};

/** @param {import('../../api/schema').Product} product */
export function buildFormValues(product) {
  const { fumigant } = product;
  return {
    name: product.name,
    registrationNumber: product.registrationNumber,
    activeIngredient: product.activeIngredient,
    activeIngredientPct: formatDecimalField(product.activeIngredientPct),
    defaultUnit: product.defaultUnit,
    defaultMethod: product.defaultMethod,
    isFumigant: fumigant !== null,
    gas: fumigant?.gas ?? '',
    clearanceLimit: formatDecimalField(fumigant?.clearanceLimit),
    limitUnit: fumigant?.unit ?? 'ppm',
    isArchived: product.isArchived,
  };
}

export function parseValues(values) {
  return {
    name: values.name.trim(),
    registrationNumber: values.registrationNumber.trim(),
    activeIngredient: values.activeIngredient.trim(),
    activeIngredientPct: parseDecimalField(values.activeIngredientPct),
    defaultUnit: values.defaultUnit.trim(),
    defaultMethod: values.defaultMethod.trim(),
    fumigant: values.isFumigant ? parseFumigant(values) : null,
    isArchived: values.isArchived,
  };
}

function parseFumigant({ gas, clearanceLimit, limitUnit }) {
  return {
    gas: parseGas(gas),
    clearanceLimit: parseDecimalField(clearanceLimit),
    unit: limitUnit.trim(),
  };
}

/** A label says "Phosphine" where a meter sends PH3, and clearance compares the two. */
function parseGas(text) {
  const knownQuantity = Object.keys(QUANTITIES).find(quantity => {
    const { name } = QUANTITIES[quantity];
    const nameWithoutFormula = name.replace(/ \(.*\)$/, '');
    return [quantity, name, nameWithoutFormula].some(spelling =>
      isSameSymbol(spelling, text),
    );
  });
  return knownQuantity ?? text.trim();
}
