import { z } from 'zod/v3';

export const passwordConfirmationSchema = z.object({
  password: z.string().min(1, 'Enter your password.'),
});

export const CURRENT_PASSWORD_PROPS = {
  name: 'password',
  label: 'Current password',
  autoComplete: 'current-password',
} as const;
