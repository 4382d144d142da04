import { z } from 'zod/v3';
import { type Currency, formatMoney, parseMoney } from './money';

/** A schema that parses `Input`, as a form holds it, into `Output`. */
export type InputSchema<Output, Input> = z.ZodType<Output, z.ZodTypeDef, Input>;

const MAX_AMOUNT = 100_000_000_000;
const EMAIL_MESSAGE = 'Enter an email like name@example.com.';

function isEmailAddress(text: string): boolean {
  return /^[^\s@,;"]+@([^\s@,;.]+\.)+[^\s@,;.]{2,}$/.test(text);
}

export const emailSchema = z.string().trim().refine(isEmailAddress, EMAIL_MESSAGE);

export const optionalEmailSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || isEmailAddress(text), EMAIL_MESSAGE);

export const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use at most 128 characters.');

export const codeSchema = z
  .string()
  .transform((text) => text.replace(/\D/g, ''))
  .pipe(z.string().length(6, 'Enter the six digits from the email.'));

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`);
}

export const guestContactSchema = z.object({
  name: createTextSchema(100).min(1, 'Enter the guest’s name.'),
  phone: createTextSchema(40),
  email: optionalEmailSchema,
});

function describeMoneyFormat({ currencyExponent }: Currency): string {
  return `Enter an amount like ${currencyExponent === 0 ? '1200' : '1200 or 62.50'}.`;
}

/** Converts typed major units to minor units. A blank field is 0, unless `blankMessage` is set. */
export function createMoneySchema(
  currency: Currency,
  blankMessage?: string,
): InputSchema<number, string> {
  return z
    .string()
    .trim()
    .min(blankMessage ? 1 : 0, blankMessage)
    .transform((text) => (text === '' ? 0 : parseMoney(text, currency)))
    .pipe(
      z
        .number({ message: describeMoneyFormat(currency) })
        .max(MAX_AMOUNT, `Enter at most ${formatMoney(MAX_AMOUNT, currency)}.`),
    );
}

/** Converts typed text such as `4,5` or `25%` to a number that must satisfy `rule`. */
export function createNumberSchema(
  rule: z.ZodNumber,
  message: string,
): InputSchema<number, string> {
  return z
    .string()
    .transform((text) => text.replace(',', '.').replace('%', '').trim())
    .transform((text) => (/^[\d.]+$/.test(text) ? Number(text) : NaN))
    .refine((value) => rule.safeParse(value).success, message);
}
