import type { Booking } from '@/types/models';
import { type Currency, formatMoney } from '@/utils/money';

export function describeBalance(
  { status, totalPrice, amountPaid }: Booking,
  currency: Currency,
): string {
  const balance = totalPrice - amountPaid;
  if (balance < 0) return `${formatMoney(-balance, currency)} refund due`;
  if (status === 'cancelled') return 'Nothing due';
  return balance === 0 ? 'Paid in full' : `${formatMoney(balance, currency)} due`;
}
