import { groupByKey } from '../utils/arrays';
import { sortByTime } from '../utils/dates';
import { formatNumber } from '../utils/numbers';

/** The quantities that the app can name. A device may send any other. */
export const QUANTITIES = {
  PH3: { name: 'Phosphine (PH₃)', symbol: 'PH₃', unit: 'ppm' },
  temperature: { name: 'Temperature', symbol: '', unit: '°C' },
  humidity: { name: 'Humidity', symbol: 'humidity', unit: '%' },
};

export const TREND_LABELS = {
  rising: 'Still rising',
  falling: 'Still falling',
};

// The most that Intl.NumberFormat accepts. It prints only the digits that the value has.
const MAX_FRACTION_DIGITS = 20;

/** Returns a quantity or unit without case, spaces, subscripts or superscripts: PH₃ is ph3. */
function normalizeSymbol(symbol) {
  return symbol.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

export function isSameSymbol(first, second) {
  return first === second || normalizeSymbol(first) === normalizeSymbol(second);
}

function findQuantity(quantity) {
  return QUANTITIES[
    Object.keys(QUANTITIES).find(key => isSameSymbol(key, quantity))
  ];
}

/** Returns "Phosphine (PH₃)". An unknown quantity keeps the name that its device gave it. */
export function getQuantityName(quantity) {
  return findQuantity(quantity)?.name ?? quantity;
}

/** Never rounds, because a rounded value can be on the other side of a safety limit. */
export function formatMeasuredValue(value) {
  // Adding 0 turns -0 into 0.
  return formatNumber(value + 0, MAX_FRACTION_DIGITS);
}

/** Returns "412 ppm". */
export function formatMeasurement({ value, unit }) {
  return `${formatMeasuredValue(value)} ${unit}`;
}

/** Returns "412 ppm PH₃", "21.5 °C" or "55 % humidity". */
export function formatReading(reading) {
  const symbol = findQuantity(reading.quantity)?.symbol ?? reading.quantity;
  return `${formatMeasurement(reading)} ${symbol}`.trim();
}

/** Returns the labels that qualify `reading` wherever it appears. */
export function listReadingLabels({ source, isUnstable, trend }) {
  return [
    source === 'manual' && 'Manual',
    isUnstable && 'Unstable',
    TREND_LABELS[trend],
  ].filter(Boolean);
}

/** Equal for two readings whose values can be compared. */
export function getQuantityKey({ quantity, unit }) {
  return `${normalizeSymbol(quantity)} ${normalizeSymbol(unit)}`;
}

/** Returns one list of readings, oldest first, for each quantity and unit. */
export function groupReadingsByQuantity(readings) {
  return [
    ...groupByKey(sortByTime(readings, 'takenAt'), getQuantityKey).values(),
  ];
}
