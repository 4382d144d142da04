import { useBusiness } from '@/hooks/useAccount';
import { useBookingWithQueuedPayments } from '@/hooks/useBookingWithQueuedPayments';
import type { Booking } from '@/types/models';
import { formatMoney } from '@/utils/money';
import type { PillProps } from '../Pill';
import { STATUS_PILLS } from './bookingPills';

/** The pill of a booking in a list, where a confirmed one shows its balance instead of its status. */
export function useBookingPill(savedBooking: Booking): PillProps {
  const business = useBusiness();
  const { status, totalPrice, amountPaid } = useBookingWithQueuedPayments(savedBooking);
  const balance = totalPrice - amountPaid;
  if (balance < 0) return { label: 'Refund due', tone: 'warning' };
  if (status !== 'confirmed') return STATUS_PILLS[status];
  if (balance === 0) return { label: 'Paid', tone: 'success', icon: 'checkmark' };
  return { label: `${formatMoney(balance, business)} due`, tone: 'info' };
}
