import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { ReportTarget, ReportValues } from '@/types/reports';
import { createTextSchema, emailSchema } from '@/utils/fieldSchemas';
import { extractBodyText } from '../reportText';

export const MAX_TITLE_LENGTH = 150;
export const MAX_CONDITIONS_LENGTH = 300;
export const MAX_PHOTO_COUNT = 20;

const ALL_TARGETS: ReportTarget[] = ['feed', 'website', 'social'];

export interface ReportFieldProps {
  control: Control<ReportValues, unknown, ReportValues>;
}

/** The rules for publishing. A draft is saved without them. */
export const reportSchema: z.ZodType<ReportValues, ReportValues> = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give your report a title.'),
  date: z.string(),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  conditions: createTextSchema(MAX_CONDITIONS_LENGTH),
  species: z
    .array(z.string())
    .max(20, 'List at most 20 species.')
    .refine(
      (names) => names.every((name) => name.length <= 40),
      'Keep each species to 40 characters.',
    ),
  bodyHtml: z
    .string()
    .refine((html) => extractBodyText(html) !== '', 'Write a few words about the day.'),
  photoIds: z.array(z.string()),
  targets: z.array(z.enum(ALL_TARGETS)).min(1, 'Choose at least one place to publish.'),
});

export function createReportValues(
  date: string,
  targets: ReportTarget[] = ALL_TARGETS,
): ReportValues {
  return {
    title: '',
    date,
    pin: null,
    conditions: '',
    species: [],
    bodyHtml: '',
    photoIds: [],
    targets,
  };
}

/** Whether the guide has entered anything. The date and the targets have defaults. */
export function hasContent(values: ReportValues): boolean {
  const { title, pin, conditions, species, bodyHtml, photoIds } = values;
  const text = [title, conditions, extractBodyText(bodyHtml), ...species].join('');
  return text.trim() !== '' || photoIds.length > 0 || pin !== null;
}

function addLinkScheme(text: string): string {
  const scheme = /^(https?|mailto|tel):/i.exec(text)?.[0];
  if (scheme) return scheme.toLowerCase() + text.slice(scheme.length);
  const isEmail = !text.includes('/') && emailSchema.safeParse(text).success;
  return isEmail ? `mailto:${text}` : `https://${text}`;
}

/** Accepts an address as people type it: `example.com/tides`, or `sam@example.com`. */
export const linkUrlSchema = z
  .string()
  .trim()
  .transform(addLinkScheme)
  .refine(
    (url) => /^(https?:\/\/[^\s/:]+\.[^\s/:]+(:\d+)?(\/\S*)?|(mailto|tel):\S+)$/.test(url),
    'Enter an address like example.com/tides.',
  );
