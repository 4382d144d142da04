import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBusiness } from '@/hooks/useAccount';
import { getCurrencySymbol } from '@/utils/money';
import { TextField, type TextFieldProps } from './TextField';

/** Takes major units of the business's currency. Validate it with `createMoneySchema`. */
export function MoneyField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactElement {
  const business = useBusiness();
  return <TextField inputMode="decimal" prefix={getCurrencySymbol(business)} {...props} />;
}
