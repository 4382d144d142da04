import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { getLinkChannel } from '@/screens/payments/paymentLinkText';
import { usePaymentLink } from '@/screens/payments/usePaymentLink';
import type { BookingDetail } from '@/types/models';

export function PaymentLinkButtons({ booking }: { booking: BookingDetail }): ReactElement {
  const { hasOpenLink, activeChannel, sendLink } = usePaymentLink(booking);
  const isNarrow = useIsNarrow();
  const channel = getLinkChannel(booking.guestEmail, booking.guestPhone);
  const linkName = `${booking.amountDue.purpose} link`;
  const buttons = {
    email: { icon: 'mail-outline', label: hasOpenLink ? 'Resend link' : `Send ${linkName}` },
    text: { icon: 'chatbubble-outline', label: `Text ${linkName}` },
    share: { icon: 'share-outline', label: channel === 'share' ? `Share ${linkName}` : 'Share' },
  } as const;
  const shownChannels = channel === 'share' ? [channel] : ([channel, 'share'] as const);
  return (
    <View className="flex-row flex-wrap gap-2">
      {shownChannels.map((shownChannel) => (
        <Button
          key={shownChannel}
          label={buttons[shownChannel].label}
          icon={isNarrow ? undefined : buttons[shownChannel].icon}
          isCompact
          variant="tonal"
          className="grow"
          isLoading={activeChannel === shownChannel}
          onPress={() => sendLink(shownChannel)}
        />
      ))}
    </View>
  );
}
