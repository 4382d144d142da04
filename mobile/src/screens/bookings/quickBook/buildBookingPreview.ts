import type { Booking, Schemas, Trip } from '@/types/models';
import { shiftTime } from '@/utils/localTime';
import { getDurationMinutes } from '../slots';

/** The booking as screens show it while its request is queued. Only the server knows its instants. */
export function buildBookingPreview(
  request: Schemas['CreateBookingDto'],
  trip: Trip,
  userId: string,
): Booking {
  const price = trip.pricesByPartySize[request.partySize - 1];
  return {
    id: request.id,
    businessId: trip.businessId,
    tripId: trip.id,
    tripTitle: trip.title,
    guestId: request.guest.id ?? '',
    guestName: request.guest.name,
    guestPhone: request.guest.phone || null,
    guestEmail: request.guest.email || null,
    assignedUserId: request.assignedUserId ?? userId,
    mateUserId: request.mateUserId ?? null,
    start: '',
    end: '',
    localStart: request.localStart,
    localEnd: shiftTime(request.localStart, getDurationMinutes(trip)),
    partySize: request.partySize,
    totalPrice: price?.totalPrice ?? 0,
    depositDue: price?.depositDue ?? 0,
    amountPaid: request.cashAmount ?? 0,
    source: request.source ?? 'app_quick',
    status: 'pending',
    notes: request.notes || null,
    createdBy: userId,
    createdAt: new Date().toISOString(),
    allowedActions: request.cashAmount === price?.totalPrice ? [] : ['recordPayment'],
  };
}
