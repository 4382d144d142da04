import { z } from 'zod/v3';
import { emailSchema } from '@/utils/fieldSchemas';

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
    'Enter a web address like example.com/tides.',
  );
