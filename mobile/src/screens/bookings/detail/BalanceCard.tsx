import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useBusiness } from '@/hooks/useAccount';
import type { Booking } from '@/types/models';
import { formatMoney } from '@/utils/money';

/** The amounts of a booking whose payments are not loaded. */
export function BalanceCard({
  booking: { totalPrice, amountPaid },
}: {
  booking: Booking;
}): ReactElement {
  const business = useBusiness();
  return (
    <ListCard>
      <ListRow
        title={
          amountPaid < totalPrice
            ? `${formatMoney(totalPrice - amountPaid, business)} due`
            : 'Paid in full'
        }
        subtitle={`Total ${formatMoney(totalPrice, business)}`}
        leading={<IconWell icon="cash-outline" tone="success" />}
      />
    </ListCard>
  );
}
