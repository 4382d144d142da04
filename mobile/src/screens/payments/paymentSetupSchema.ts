import { z } from 'zod/v3';
import { createTextSchema } from '@/utils/fieldSchemas';

// The server adds the scheme to an address that has none.
const PAYMENT_URL_PATTERN = /^(https:\/\/)?([a-z\d-]+\.)+[a-z]{2,}([/?#][^\s<>]*)?$/i;

export const paymentSetupSchema = z.object({
  paymentInstructions: createTextSchema(2000),
  paymentUrl: createTextSchema(500)
    .refine((text) => !/^http:/i.test(text), 'Use the secure address, which starts with https://.')
    .refine(
      (text) => text === '' || PAYMENT_URL_PATTERN.test(text),
      'Enter a web address like venmo.com/u/your-name.',
    ),
  cancellationPolicy: createTextSchema(2000),
});
