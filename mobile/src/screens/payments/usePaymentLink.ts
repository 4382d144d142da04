import { useState } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { useBusiness } from '@/hooks/useAccount';
import { useCreatePaymentLink } from '@/services/paymentService';
import type { BookingDetail } from '@/types/models';
import { showError, showSuccess } from '@/utils/feedback';
import { describePaymentLink, type LinkChannel, textPaymentLink } from './paymentLinkText';

interface PaymentLinkControls {
  hasOpenLink: boolean;
  /** The channel through which a link is being sent. */
  activeChannel: LinkChannel | undefined;
  sendLink: (channel: LinkChannel) => Promise<void>;
}

export function usePaymentLink(booking: BookingDetail): PaymentLinkControls {
  const business = useBusiness();
  const { shareLink } = useAdapters();
  const { mutateAsync: createLink } = useCreatePaymentLink(booking.id);
  const [activeChannel, setActiveChannel] = useState<LinkChannel>();
  const hasOpenLink = booking.payments.some((payment) => payment.status === 'open');

  async function deliverLink(channel: LinkChannel): Promise<void> {
    if (channel === 'email') {
      await createLink({ delivery: 'email' });
      showSuccess(`Link emailed to ${booking.guestEmail}`);
      return;
    }
    // Another app takes over from here, so no toast claims that the link was sent.
    if (!hasOpenLink) await createLink({ delivery: 'manual' });
    if (channel === 'text') await textPaymentLink(booking, business);
    else await shareLink(describePaymentLink(booking, business), booking.guestPageUrl);
  }

  async function sendLink(channel: LinkChannel): Promise<void> {
    setActiveChannel(channel);
    await deliverLink(channel).catch(showError);
    setActiveChannel(undefined);
  }

  return { hasOpenLink, activeChannel, sendLink };
}
