import { createMoneySchema, type InputSchema } from '@/utils/fieldSchemas';
import { type Currency, formatMoney } from '@/utils/money';

export function createReceivedAmountSchema(
  balance: number,
  currency: Currency,
): InputSchema<number, string> {
  return createMoneySchema(currency)
    .refine((amount) => amount > 0, 'Enter the amount you received.')
    .refine(
      (amount) => amount <= balance,
      `That’s more than the ${formatMoney(balance, currency)} due.`,
    );
}
