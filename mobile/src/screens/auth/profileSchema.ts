import { z } from 'zod/v3';
import { createTextSchema } from '@/utils/fieldSchemas';

export const profileSchema = z.object({
  displayName: createTextSchema(100).min(1, 'Enter your name.'),
});
