import { isISO4217CurrencyCode } from 'class-validator';
import type { NamedOptionDto } from './dto/business-options.dto.js';

const CURRENCY_NAMES = new Intl.DisplayNames('en', { type: 'currency' });

/** Currencies in use today. The runtime's list alone includes withdrawn ones. */
export const CURRENCIES: NamedOptionDto[] = Intl.supportedValuesOf('currency')
  .filter(isISO4217CurrencyCode)
  .map((id) => ({ id, name: CURRENCY_NAMES.of(id) ?? id }));

export function getCurrencyExponent(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}
