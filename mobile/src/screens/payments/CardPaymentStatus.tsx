import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/IconWell';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

export function CardPaymentStatus({ isAvailable }: { isAvailable: boolean }): ReactElement {
  return (
    <Card className="px-4 pb-4 pt-1.5">
      <ListRow
        title="Card payment"
        subtitle={isAvailable ? 'Available' : 'Not available'}
        leading={<IconWell icon="card-outline" tone={isAvailable ? 'success' : 'neutral'} />}
      />
      <Text color="textMuted">
        {isAvailable
          ? 'Guests pay your links by card, and a paid deposit confirms the booking by itself.'
          : 'Your links show the amount with the details below. When the money arrives, mark it received on the booking.'}
      </Text>
    </Card>
  );
}
