import { formatNumber } from '../utils/numbers';
import { formatDecimalInput, validateDecimalInput } from './decimalInput';
import * as limits from './limits';
import { getLengthError } from './textRules';

/** The fields of SiteData. A field with a `unit` is numeric. */
export const SITE_FIELDS = {
  areaM2: {
    label: 'Surface area',
    noun: 'an area',
    unit: 'm²',
    min: 0,
    max: limits.MAX_AREA_M2,
  },
  volumeM3: {
    label: 'Volume',
    noun: 'a volume',
    unit: 'm³',
    min: 0,
    max: limits.MAX_VOLUME_M3,
  },
  temperatureC: {
    label: 'Temperature',
    noun: 'a temperature',
    unit: '°C',
    min: limits.MIN_TEMPERATURE_C,
    max: limits.MAX_TEMPERATURE_C,
  },
  humidityPct: {
    label: 'Humidity',
    noun: 'a humidity',
    unit: '%',
    min: 0,
    max: limits.MAX_HUMIDITY_PCT,
  },
  siteContactRole: {
    label: 'Responsible person (role only)',
    maxLength: limits.MAX_NAME_LENGTH,
  },
  accessNotes: { label: 'Access notes', maxLength: limits.MAX_NOTES_LENGTH },
};

/** @returns {{ value: number | string | null } | { error: string }} */
export function parseSiteField(name, text, locale) {
  const { noun, unit, min, max, maxLength } = SITE_FIELDS[name];
  if (unit) {
    const rangeMessage = `Enter ${noun} from ${formatNumber(
      min,
    )} to ${formatNumber(max)} ${unit}.`;
    return validateDecimalInput(text, locale, { min, max, rangeMessage });
  }
  const error = getLengthError(text, maxLength);
  return error ? { error } : { value: text.trim() };
}

export function formatSiteField(name, value, locale) {
  return SITE_FIELDS[name].unit ? formatDecimalInput(value, locale) : value;
}
