import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { MoneyField } from '@/components/form/MoneyField';
import type { FieldBinding } from '@/components/form/useZodForm';
import { useBusiness } from '@/hooks/useAccount';
import { formatMoney, formatMoneyInput, parseMoney } from '@/utils/money';

interface AmountFieldProps<Input extends FieldValues, Output> extends FieldBinding<
  Input,
  Output,
  string
> {
  depositAmount: number;
  fullAmount: number;
  onPickAmount: (text: string) => void;
}

/** The amount received, with the deposit and the full amount as one-tap choices. */
export function AmountField<Input extends FieldValues, Output>({
  control,
  name,
  depositAmount,
  fullAmount,
  onPickAmount,
}: AmountFieldProps<Input, Output>): ReactElement {
  const business = useBusiness();
  const enteredAmount = parseMoney(useWatch({ control, name }), business);

  function renderChoice(label: string, amount: number): ReactElement {
    return (
      <Chip
        label={`${label} ${formatMoney(amount, business)}`}
        isSelected={amount === enteredAmount}
        onPress={() => onPickAmount(formatMoneyInput(amount, business))}
      />
    );
  }

  return (
    <>
      <MoneyField control={control} name={name} label="Amount received" />
      <View className="flex-row flex-wrap gap-2">
        {depositAmount > 0 && depositAmount < fullAmount && renderChoice('Deposit', depositAmount)}
        {renderChoice('Full', fullAmount)}
      </View>
    </>
  );
}
