import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/IconWell';
import { Pill, type PillProps } from '@/components/Pill';
import { Text } from '@/components/Text';

export function CardPaymentStatus({ isAvailable }: { isAvailable: boolean }): ReactElement {
  const pill: PillProps = isAvailable
    ? { label: 'Available', tone: 'success', icon: 'checkmark' }
    : { label: 'Not available', tone: 'neutral' };
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconWell icon="card-outline" tone={pill.tone} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="row">Card payment</Text>
          <Pill {...pill} />
        </View>
      </View>
      <Text color="textMuted">
        {isAvailable
          ? 'Guests pay your links by card, and a paid deposit confirms the booking by itself.'
          : 'Your links show the amount with the details below. When the money arrives, mark it received on the booking.'}
      </Text>
    </Card>
  );
}
