export interface Currency {
  currency: string;
  currencyExponent: number;
}

const formatters = new Map<string, Intl.NumberFormat>();

/** Formats minor units, without decimals for a whole amount: `$400`, `$112.50`. */
export function formatMoney(amount: number, { currency, currencyExponent }: Currency): string {
  const majorAmount = amount / 10 ** currencyExponent;
  const digitCount = Number.isInteger(majorAmount) ? 0 : currencyExponent;
  const key = `${currency}:${digitCount}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatters.set(key, formatter);
  return formatter.format(majorAmount);
}

/** Formats a headline figure, rounded to whole major units. */
export function formatRoundedMoney(amount: number, currency: Currency): string {
  const majorUnit = 10 ** currency.currencyExponent;
  return formatMoney(Math.round(amount / majorUnit) * majorUnit, currency);
}

export function getCurrencySymbol(currency: Currency): string {
  return formatMoney(0, currency).replace(/[\d\s]/g, '');
}

/** Formats minor units as the text of an input: `400`, `112.50`. */
export function formatMoneyInput(amount: number, { currencyExponent }: Currency): string {
  const majorAmount = amount / 10 ** currencyExponent;
  return majorAmount.toFixed(Number.isInteger(majorAmount) ? 0 : currencyExponent);
}

// Each captures the whole part and the decimals.
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

/**
 * Parses major units as people type them (`400`, `$1,200.50`, `1.200,50`) into minor units.
 * Returns undefined for text that is not an amount, or that could mean two different amounts.
 */
export function parseMoney(text: string, currency: Currency): number | undefined {
  const { currencyExponent } = currency;
  const digits = text
    .toUpperCase()
    .replace(currency.currency, '')
    .replace(getCurrencySymbol(currency), '')
    .replace(/[\s$'’]/g, '');
  const isAmbiguous = currencyExponent >= 3 && /^[1-9]\d{0,2},\d{3}$/.test(digits);
  if (isAmbiguous || !/\d/.test(digits)) return undefined;

  const [match, wholePart = '', decimals = ''] =
    DECIMAL_POINT_PATTERN.exec(digits) ?? DECIMAL_COMMA_PATTERN.exec(digits) ?? [];
  if (!match || decimals.length > currencyExponent) return undefined;
  return Number(wholePart.replace(/\D/g, '') + decimals.padEnd(currencyExponent, '0'));
}
