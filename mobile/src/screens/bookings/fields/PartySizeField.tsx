import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import type { FieldBinding } from '@/components/form/useZodForm';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useBusiness } from '@/hooks/useAccount';
import type { PartyPrice } from '@/types/models';
import { formatGuestCount, preventWrapping } from '@/utils/formatText';
import { type Currency, formatMoney } from '@/utils/money';
import { findCapacityError } from './fieldRules';

interface PartySizeFieldProps<Input extends FieldValues, Output> extends FieldBinding<
  Input,
  Output,
  number
> {
  /** One price for each allowed party size. */
  prices: PartyPrice[];
}

function describePricing(prices: PartyPrice[], currency: Currency): string {
  const basePrice = prices[0]?.totalPrice ?? 0;
  const firstIncrease = prices.find((price) => price.totalPrice > basePrice);
  if (!firstIncrease) return `Up to ${formatGuestCount(prices.length)} included`;
  const extraPrice = formatMoney(firstIncrease.totalPrice - basePrice, currency);
  return `${firstIncrease.partySize - 1} included, ${preventWrapping(`${extraPrice} each extra`)}`;
}

export function PartySizeField<Input extends FieldValues, Output>({
  control,
  name,
  prices,
}: PartySizeFieldProps<Input, Output>): ReactElement {
  const business = useBusiness();
  const { ref, value: partySize, onChange } = useController({ control, name }).field;
  const error = findCapacityError(partySize, prices.length);
  return (
    <Field error={error} focusRef={ref}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Text variant="row">Party size</Text>
          <Text variant="caption" color="textMuted">
            {describePricing(prices, business)}
          </Text>
        </View>
        <IconButton
          icon="remove"
          label="Fewer guests"
          isDisabled={partySize <= 1}
          onPress={() => onChange(partySize - 1)}
        />
        <Text
          aria-live="polite"
          variant="title"
          color={error ? 'danger' : 'text'}
          className="min-w-10 text-center"
        >
          {partySize}
        </Text>
        <IconButton icon="add" label="More guests" onPress={() => onChange(partySize + 1)} />
      </View>
    </Field>
  );
}
