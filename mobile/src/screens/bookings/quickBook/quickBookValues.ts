import { z } from 'zod';
import type { ZodForm } from '@/components/form/useZodForm';
import type { Guest, Schemas, Trip } from '@/types/models';
import { createTextSchema, guestContactSchema } from '@/utils/fieldSchemas';
import { type Currency, parseMoney } from '@/utils/money';
import { createReceivedAmountSchema } from '../fields/createReceivedAmountSchema';
import { findCapacityError, localStartSchema } from '../fields/fieldRules';

const fieldsSchema = z.object({
  tripId: z.string(),
  localStart: localStartSchema,
  guest: guestContactSchema,
  /** The stored guest that was picked from the suggestions. */
  repeatGuest: z.custom<Guest>().nullable(),
  partySize: z.number(),
  paymentChoice: z.enum(['cash', 'none']),
  cashAmount: z.string(),
  notes: createTextSchema(5000),
  isExternal: z.boolean(),
});

export type QuickBookValues = z.infer<typeof fieldsSchema>;

export interface QuickBookFieldsProps {
  form: ZodForm<QuickBookValues, QuickBookValues>;
}

export function createQuickBookSchema(
  trips: Trip[],
  currency: Currency,
): z.ZodType<QuickBookValues, QuickBookValues> {
  return fieldsSchema.superRefine((values, context) => {
    const prices = trips.find((trip) => trip.id === values.tripId)?.pricesByPartySize ?? [];
    const price = prices[values.partySize - 1];
    if (!price) {
      context.addIssue({
        code: 'custom',
        path: ['partySize'],
        message: findCapacityError(values.partySize, prices.length),
      });
    } else if (values.paymentChoice === 'cash') {
      const { error } = createReceivedAmountSchema(price.totalPrice, currency).safeParse(
        values.cashAmount,
      );
      if (error)
        context.addIssue({
          code: 'custom',
          path: ['cashAmount'],
          message: error.issues[0]?.message,
        });
    }
  });
}

export function getGuestValues(guest: Guest | undefined): QuickBookValues['guest'] {
  return { name: guest?.name ?? '', phone: guest?.phone ?? '', email: guest?.email ?? '' };
}

export function buildBookingRequest(
  id: string,
  values: QuickBookValues,
  currency: Currency,
): Schemas['CreateBookingDto'] {
  const { tripId, localStart, partySize, paymentChoice, notes } = values;
  return {
    id,
    tripId,
    localStart,
    partySize,
    paymentChoice,
    notes,
    guest: { ...values.guest, id: values.repeatGuest?.id },
    cashAmount: paymentChoice === 'cash' ? parseMoney(values.cashAmount, currency) : undefined,
    source: values.isExternal ? 'external' : 'app_quick',
  };
}
