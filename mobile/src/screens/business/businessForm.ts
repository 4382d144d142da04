import { z } from 'zod/v3';
import type { SelectOption } from '@/components/form/SearchSelectField';
import type { Schemas } from '@/types/models';
import { createTextSchema } from '@/utils/fieldSchemas';
import { normalizeSearchText } from '@/utils/formatText';

/** `Capt. Sam’s Flats & Fly` becomes `capt-sams-flats-fly`. */
export function convertToSlug(text: string): string {
  return normalizeSearchText(text)
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .join('-');
}

export const businessSchema = z.object({
  name: createTextSchema(100).min(1, 'Enter your business name.'),
  homeWaters: createTextSchema(200),
  slug: z
    .string()
    .transform(convertToSlug)
    .pipe(createTextSchema(60).min(2, 'Use at least two letters (a to z) or numbers.')),
  timeZone: z.string().min(1, 'Choose your time zone.'),
  currency: z.string().min(1, 'Choose your currency.'),
});

export type BusinessValues = z.infer<typeof businessSchema>;

export const BUSINESS_FIELDS_BY_ERROR_CODE = {
  SLUG_TAKEN: 'slug',
  UNKNOWN_TIME_ZONE: 'timeZone',
} as const;

export function toTimeZoneOption({ id, name }: Schemas['NamedOptionDto']): SelectOption {
  const city = id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return { id, title: city, subtitle: name };
}

export function toCurrencyOption({ id, name }: Schemas['NamedOptionDto']): SelectOption {
  return { id, title: id, subtitle: name };
}
