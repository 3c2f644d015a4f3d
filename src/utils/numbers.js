export function getLocale() {
  return new Intl.NumberFormat().resolvedOptions().locale;
}

// Constructing a formatter is slow on Hermes.
const formatters = new Map();

/** Formats `value` in the phone's locale. */
export function formatNumber(value, maximumFractionDigits = 2) {
  if (!formatters.has(maximumFractionDigits)) {
    formatters.set(
      maximumFractionDigits,
      new Intl.NumberFormat(undefined, { maximumFractionDigits }),
    );
  }
  return formatters.get(maximumFractionDigits).format(value);
}
