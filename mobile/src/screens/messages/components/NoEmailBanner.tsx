import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { usePermission } from '@/hooks/useAccount';
import type { Recipient } from '../useThreadContext';

interface NoEmailBannerProps {
  guest: Recipient;
  canText: boolean;
}

export function NoEmailBanner({ guest, canText }: NoEmailBannerProps): ReactElement {
  const navigation = useNavigation();
  const canEditGuest = usePermission('manageOwnBookings');
  const addAction = {
    label: 'Add',
    accessibilityLabel: 'Add contact details',
    onPress: (): void => navigation.navigate('GuestEditor', { guestId: guest.id }),
  };
  return (
    <Banner
      tone={canText ? 'info' : 'warning'}
      icon="information-circle"
      title={canText ? 'No email address' : 'No email or phone'}
      message={
        canText
          ? 'What you write opens in your texting app. Texts aren’t kept here.'
          : 'This guest needs one before you can write to them.'
      }
      action={canEditGuest ? addAction : undefined}
    />
  );
}
