import type { Home } from '@/services/homeService';
import type { Booking } from '@/types/models';
import { isGuestRequest } from '@/utils/isGuestRequest';
import { getDatePart } from '@/utils/localTime';

type HomeBookings = Pick<
  Home,
  | 'pendingBookings'
  | 'nextBookings'
  | 'unstaffedBookings'
  | 'overdueDepositBookings'
  | 'refundDueBookings'
>;

interface BookingGroups {
  requests: Booking[];
  unpaidBookings: Booking[];
  laterBookings: Booking[];
}

/** Groups bookings by section. Of those flagged in another section, only a request is repeated. */
export function groupBookings(home: HomeBookings, today: string): BookingGroups {
  const flaggedIds = new Set(
    [...home.unstaffedBookings, ...home.overdueDepositBookings, ...home.refundDueBookings].map(
      ({ id }) => id,
    ),
  );
  return {
    requests: home.pendingBookings.filter(isGuestRequest),
    unpaidBookings: home.pendingBookings.filter(
      (booking) => !isGuestRequest(booking) && !flaggedIds.has(booking.id),
    ),
    laterBookings: home.nextBookings.filter(
      ({ id, localStart }) => getDatePart(localStart) > today && !flaggedIds.has(id),
    ),
  };
}
