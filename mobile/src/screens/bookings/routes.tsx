import type { ReactElement } from 'react';
import { parseLocalStartParam } from '@/navigation/linkParams';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import type { Guest } from '@/types/models';
import { BookingDetailScreen } from './BookingDetailScreen';
import { EditBookingScreen } from './EditBookingScreen';
import { QuickBookScreen } from './QuickBookScreen';

export interface QuickBookParams {
  /** A local date-time, or only a date. */
  localStart?: string;
  guest?: Guest;
  /** Defaults to the signed-in user. */
  assignedUserId?: string;
  /** Fills the form from a queued booking that the server refused. */
  failedBookingId?: string;
}

export type BookingRoutes = {
  QuickBook: QuickBookParams | undefined;
  BookingDetail: { bookingId: string };
  EditBooking: { bookingId: string; mode: 'edit' | 'reschedule' };
};

export const BOOKING_LINKS = {
  QuickBook: { path: 'quick-book', parse: { localStart: parseLocalStartParam } },
  BookingDetail: 'bookings/:bookingId',
};

export function renderBookingScreens(): ReactElement {
  return <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />;
}

export function renderBookingEditorScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="QuickBook" component={QuickBookScreen} options={EDITOR_OPTIONS} />
      <Stack.Screen name="EditBooking" component={EditBookingScreen} options={EDITOR_OPTIONS} />
    </>
  );
}
