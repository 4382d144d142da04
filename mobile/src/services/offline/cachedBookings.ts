import { useSessionStore } from '@/stores/sessionStore';
import type { Booking, Guest, Schemas } from '@/types/models';
import { normalizeSearchText } from '@/utils/formatText';
import { getMonthPart } from '@/utils/localTime';
import { queryClient } from '../queryClient';

type Calendar = Schemas['CalendarDto'];

/** The bookings of every calendar month in the cache. */
export function listCachedBookings(): Booking[] {
  return queryClient
    .getQueriesData<Calendar>({ queryKey: ['calendar'] })
    .flatMap(([, calendar]) => calendar?.bookings ?? []);
}

export function addCachedBooking(booking: Booking): void {
  if (booking.businessId !== useSessionStore.getState().businessId) return;
  queryClient.setQueryData<Calendar>(
    ['calendar', getMonthPart(booking.localStart)],
    (calendar) =>
      calendar && {
        ...calendar,
        bookings: [...calendar.bookings.filter(({ id }) => id !== booking.id), booking],
      },
  );
}

/** Finds guests by name among the cached bookings. `bookingCount` counts only those bookings. */
export function searchCachedGuests(search: string): Guest[] {
  const searchText = normalizeSearchText(search);
  const guestsById = new Map<string, Guest>();
  for (const booking of listCachedBookings()) {
    if (!normalizeSearchText(booking.guestName).includes(searchText)) continue;
    const {
      guestId: id,
      businessId,
      guestName: name,
      guestPhone: phone,
      guestEmail: email,
    } = booking;
    const bookingCount = (guestsById.get(id)?.bookingCount ?? 0) + 1;
    guestsById.set(id, { id, businessId, name, phone, email, notes: null, bookingCount });
  }
  return [...guestsById.values()];
}
