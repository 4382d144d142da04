export interface Currency {
  currency: string;
  currencyExponent: number;
}

const formatters = new Map<string, Intl.NumberFormat>();

/** Formats minor units, without decimals for a whole amount: `$400`, `$112.50`. */
export function formatMoney(amount: number, { currency, currencyExponent }: Currency): string {
  const key = `${currency}:${currencyExponent}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: currencyExponent,
      trailingZeroDisplay: 'stripIfInteger',
    });
  formatters.set(key, formatter);
  return formatter.format(amount / 10 ** currencyExponent);
}
