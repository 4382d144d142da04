import { z } from 'zod/v3';

export const accessSchema = z.object({
  role: z.enum(['guide', 'mate']),
  canEditWebsite: z.boolean(),
});

export type Access = z.infer<typeof accessSchema>;
