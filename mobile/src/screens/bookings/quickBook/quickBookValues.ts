import { z } from 'zod/v3';
import type { ZodForm } from '@/components/form/useZodForm';
import type { QueuedWriteOfKind } from '@/stores/writeQueueStore';
import type { Guest, Schemas, Trip } from '@/types/models';
import { createTextSchema, guestContactSchema, type InputSchema } from '@/utils/fieldSchemas';
import { type Currency, formatMoneyInput, parseMoney } from '@/utils/money';
import { createReceivedAmountSchema } from '../fields/createReceivedAmountSchema';
import { findCapacityError, localStartSchema } from '../fields/fieldRules';
import type { QuickBookParams } from '../routes';

const fieldsSchema = z.object({
  tripId: z.string(),
  localStart: localStartSchema,
  guest: guestContactSchema,
  /** The stored guest that was picked from the suggestions. */
  repeatGuest: z.custom<Pick<Guest, 'id'> & Partial<Guest>>().nullable(),
  partySize: z.number(),
  crew: z.object({ assignedUserId: z.string(), mateUserId: z.string().nullable() }),
  paymentChoice: z.enum(['card_link', 'cash', 'none']),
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
): InputSchema<QuickBookValues, QuickBookValues> {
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

export function getGuestValues(guest: Partial<Guest> | undefined): QuickBookValues['guest'] {
  return { name: guest?.name ?? '', phone: guest?.phone ?? '', email: guest?.email ?? '' };
}

export function getNewBookingValues(
  params: QuickBookParams,
  trip: Trip,
  userId: string,
  today: string,
): QuickBookValues {
  return {
    tripId: trip.id,
    localStart: params.localStart ?? today,
    guest: getGuestValues(params.guest),
    repeatGuest: params.guest ?? null,
    partySize: Math.min(2, trip.capacity),
    crew: { assignedUserId: params.assignedUserId ?? userId, mateUserId: null },
    paymentChoice: 'none',
    cashAmount: '',
    notes: '',
    isExternal: false,
  };
}

export function getQueuedBookingValues(
  { request, preview }: QueuedWriteOfKind<'booking'>,
  currency: Currency,
): QuickBookValues {
  const { guest } = request;
  return {
    tripId: request.tripId,
    localStart: request.localStart,
    guest: getGuestValues(guest),
    repeatGuest: guest.id ? { ...guest, id: guest.id } : null,
    partySize: request.partySize,
    crew: { assignedUserId: preview.assignedUserId, mateUserId: preview.mateUserId },
    paymentChoice: request.paymentChoice,
    cashAmount: request.cashAmount ? formatMoneyInput(request.cashAmount, currency) : '',
    notes: request.notes ?? '',
    isExternal: request.source === 'external',
  };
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
    ...values.crew,
    guest: { ...values.guest, id: values.repeatGuest?.id },
    cashAmount: paymentChoice === 'cash' ? parseMoney(values.cashAmount, currency) : undefined,
    source: values.isExternal ? 'external' : 'app_quick',
  };
}
