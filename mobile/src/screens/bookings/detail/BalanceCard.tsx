import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useBusiness } from '@/hooks/useAccount';
import type { Booking } from '@/types/models';
import { formatMoney } from '@/utils/money';
import { describeBalance } from './describeBalance';

/** The amounts of a booking whose payments are not loaded. */
export function BalanceCard({ booking }: { booking: Booking }): ReactElement {
  const business = useBusiness();
  return (
    <ListCard>
      <ListRow
        title={describeBalance(booking, business)}
        subtitle={`Total ${formatMoney(booking.totalPrice, business)}`}
        leading={<IconWell icon="cash-outline" tone="success" />}
      />
    </ListCard>
  );
}
