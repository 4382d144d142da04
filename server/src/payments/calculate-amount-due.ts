import type { AmountDueDto } from './dto/payment.dto.js';

export interface BookingAmounts {
  totalPrice: number;
  depositDue: number;
  amountPaid: number;
}

/** Returns what a link asks for: the deposit still due, else the balance. */
export function calculateAmountDue({
  totalPrice,
  depositDue,
  amountPaid,
}: BookingAmounts): AmountDueDto {
  return amountPaid < depositDue
    ? { purpose: 'deposit', amount: depositDue - amountPaid }
    : { purpose: 'balance', amount: Math.max(0, totalPrice - amountPaid) };
}
