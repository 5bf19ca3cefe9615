import { getLocales } from 'expo-localization';

import { normalizeDigits } from '../../../utils/text';

// Read once, because each call of `getLocales` blocks on the native side.
const [DEVICE_LOCALE] = getLocales();
const DECIMAL_SEPARATOR = DEVICE_LOCALE.decimalSeparator === ',' ? ',' : '.';

/** Formats a number for an input, so that `parseNumber` reads the same number back. */
export function formatNumberInput(value: number): string {
  return String(value).replace('.', DECIMAL_SEPARATOR);
}

const numberFormat = new Intl.NumberFormat(DEVICE_LOCALE.languageTag, {
  maximumSignificantDigits: 15,
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/**
 * Reads a number as people type it, or returns null. The separator that is not the locale's
 * decimal separator groups thousands where it can ("1,500"), and is a decimal point otherwise ("1,5").
 */
export function parseNumber(text: string, decimalSeparator = DECIMAL_SEPARATOR): number | null {
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';
  const groupedInteger = new RegExp(
    `^[+-]?[1-9]\\d{0,2}([${groupSeparator}]\\d{3})+(?=[${decimalSeparator}]|$)`,
  );
  // U+066B and U+066C are the Arabic decimal and thousands separators.
  const normalizedText = normalizeDigits(text)
    .normalize('NFKC')
    .replace(/[\s'’\u066c]/g, '')
    .replace('−', '-')
    .replace(groupedInteger, (integer) => integer.replaceAll(groupSeparator, ''))
    .replace(/[,\u066b]/, '.');
  const isNumeric = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(normalizedText);
  const value = Number(normalizedText);
  return isNumeric && Number.isFinite(value) ? value : null;
}
