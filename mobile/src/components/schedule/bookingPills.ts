import type { Booking } from '@/types/models';
import { type Currency, formatMoney } from '@/utils/money';
import type { PillProps } from '../Pill';

export const STATUS_PILLS: Record<Booking['status'], PillProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success', icon: 'checkmark' },
  completed: { label: 'Completed', tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { label: 'Canceled', tone: 'danger' },
  no_show: { label: 'No-show', tone: 'danger' },
};

export const SYNC_PILLS: Record<'pending' | 'failed', PillProps> = {
  pending: { label: 'Pending sync', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
};

export const CONFLICT_PILL: PillProps = { label: 'Conflict', tone: 'danger', icon: 'alert-circle' };

/** In a list, a confirmed booking shows its balance instead of its status. */
export function getBookingPill(booking: Booking, currency: Currency): PillProps {
  if (booking.status !== 'confirmed') return STATUS_PILLS[booking.status];
  const balance = booking.totalPrice - booking.amountPaid;
  if (balance <= 0) return { label: 'Paid', tone: 'success', icon: 'checkmark' };
  return { label: `${formatMoney(balance, currency)} due`, tone: 'info' };
}
