import { z } from 'zod/v3';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/form/TextField';
import { createTextSchema } from '@/utils/fieldSchemas';

export const profileSchema = z.object({
  displayName: createTextSchema(100).min(1, 'Enter your name.'),
});

export const currentPasswordSchema = z.object({
  password: z.string().min(1, 'Enter your password.'),
});

export const DISPLAY_NAME_PROPS = {
  ...NAME_INPUT_PROPS,
  name: 'displayName',
  label: 'Your name',
  autoComplete: 'name',
} as const;

export const ACCOUNT_EMAIL_PROPS = {
  ...EMAIL_INPUT_PROPS,
  name: 'email',
  placeholder: 'you@example.com',
  autoComplete: 'email',
} as const;

export const CURRENT_PASSWORD_PROPS = {
  name: 'password',
  label: 'Current password',
  autoComplete: 'current-password',
} as const;

export const EMAIL_CODE_PROPS = {
  name: 'code',
  label: 'Six-digit code',
  icon: 'key-outline',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;
