import { formatMoney } from '../../common/format/format-money.js';
import { findOpenLink, type GuestBooking } from './guest-booking.js';

interface AmountRow {
  label: string;
  value: string;
}

/** Lists the total, and whichever of the other amounts are above zero. */
export function listAmountRows(booking: GuestBooking): AmountRow[] {
  const { totalPrice, amountPaid, business } = booking;
  const link = findOpenLink(booking);
  const deposit = link?.purpose === 'deposit' ? link.amount : 0;
  const balance = booking.status === 'cancelled' ? 0 : totalPrice - amountPaid - deposit;
  const refundedAmount = booking.payments
    .filter(({ status }) => status === 'refunded')
    .reduce((sum, { amount }) => sum + amount, 0);
  const optionalRows = [
    { label: 'Paid', amount: amountPaid },
    { label: 'Refunded', amount: refundedAmount },
    { label: 'Deposit due', amount: deposit },
    {
      label: deposit > 0 ? 'Due later' : 'Balance due',
      amount: balance < totalPrice ? balance : 0,
    },
    { label: 'Refund due', amount: amountPaid - totalPrice },
  ];
  return [
    { label: 'Total', amount: totalPrice },
    ...optionalRows.filter(({ amount }) => amount > 0),
  ].map(({ label, amount }) => ({ label, value: formatMoney(amount, business) }));
}
