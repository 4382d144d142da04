import { z } from 'zod/v3';
import type { ZodForm } from '@/components/form/useZodForm';
import type { ReportTarget, ReportValues } from '@/types/reports';
import { createTextSchema, type InputSchema } from '@/utils/fieldSchemas';
import { speciesSchema } from '@/utils/speciesSchema';
import { extractBodyText } from '../reportText';

export const MAX_TITLE_LENGTH = 150;
export const MAX_CONDITIONS_LENGTH = 300;
export const MAX_PHOTO_COUNT = 20;

const ALL_TARGETS = ['feed', 'website', 'social'] as const;

export type ReportForm = ZodForm<ReportValues, ReportValues>;
export type ReportFieldProps = Pick<ReportForm, 'control'>;

/** The rules for publishing. A draft is saved without them. */
export const reportSchema: InputSchema<ReportValues, ReportValues> = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give your report a title.'),
  date: z.string(),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  conditions: createTextSchema(MAX_CONDITIONS_LENGTH),
  species: speciesSchema,
  bodyHtml: z
    .string()
    .refine((html) => extractBodyText(html) !== '', 'Write a few words about the day.'),
  photoIds: z.array(z.string()),
  targets: z.array(z.enum(ALL_TARGETS)).min(1, 'Choose at least one place to publish.'),
});

export function createReportValues(
  date: string,
  targets: ReportTarget[] = [...ALL_TARGETS],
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
