import { isISO4217CurrencyCode } from 'class-validator';
import type { NamedOptionDto } from './dto/business-options.dto.js';

/** Currencies in use today. The runtime's list alone includes withdrawn ones. */
const CURRENCY_CODES = Intl.supportedValuesOf('currency').filter(isISO4217CurrencyCode);

export function listCurrencies(): NamedOptionDto[] {
  const displayNames = new Intl.DisplayNames('en', { type: 'currency' });
  return CURRENCY_CODES.map((id) => ({ id, name: displayNames.of(id) ?? id }));
}

export function getCurrencyExponent(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}
