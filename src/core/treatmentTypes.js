/** Coordinators name their own types, so the icon follows what a type requires. */
export function getTreatmentIcon({
  deviceTypes,
  requiresPlan,
  requiresProduct,
}) {
  if (requiresProduct) {
    return deviceTypes.includes('gas_meter') ? 'gas-cylinder' : 'spray';
  }
  if (deviceTypes.includes('treatment_unit')) {
    return 'thermometer';
  }
  return requiresPlan ? 'magnify-scan' : 'clipboard-search-outline';
}
