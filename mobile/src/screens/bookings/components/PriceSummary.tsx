import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useBusiness } from '@/hooks/useAccount';
import type { PartyPrice } from '@/types/models';
import { type Currency, formatMoney } from '@/utils/money';

function describeDeposit({ depositDue }: PartyPrice, currency: Currency): string {
  return depositDue > 0 ? `${formatMoney(depositDue, currency)} deposit` : 'No deposit';
}

/** `price` is absent when the party exceeds the trip's capacity. */
export function PriceSummary({ price }: { price: PartyPrice | undefined }): ReactElement {
  const business = useBusiness();
  return (
    <View aria-live="polite" className="min-w-[38%]">
      <Text variant="title">{price ? formatMoney(price.totalPrice, business) : '—'}</Text>
      <Text variant="caption" color="textMuted">
        {price ? describeDeposit(price, business) : 'Party too large'}
      </Text>
    </View>
  );
}
