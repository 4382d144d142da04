import { Linking } from 'react-native';
import { queryClient } from '@/services/queryClient';
import { setServerUrl } from '@/services/apiClient';
import type { Booking, Business } from '@/types/models';
import { buildBooking, USD } from '../../../test/fixtures';
import { stubApi } from '../../../test/stubApi';
import { textUnsentPaymentLink } from './paymentLinkText';

const BUSINESS = { name: 'Reel & Rod', ...USD } as Business;

afterEach(() => queryClient.clear());

function stubBooking(contact: Pick<Booking, 'guestEmail' | 'guestPhone'>) {
  setServerUrl('http://localhost');
  stubApi({
    'GET /bookings/booking': {
      ...buildBooking(contact),
      amountDue: { purpose: 'deposit', amount: 12_500 },
      guestPageUrl: 'https://example.com/bookings/token',
    },
  });
  return jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
}

it('opens a text message with the link for a guest without an email', async () => {
  const openUrl = stubBooking({ guestEmail: null, guestPhone: '(239) 555-0142' });

  await textUnsentPaymentLink('booking', BUSINESS);

  const expectedBody = encodeURIComponent(
    'Reel & Rod: pay the $125 deposit for Half-Day Inshore on Wed, Jun 10, 2099\nhttps://example.com/bookings/token',
  );
  expect(openUrl).toHaveBeenCalledWith(`sms:2395550142?&body=${expectedBody}`);
});

it.each([
  { guestEmail: 'dana@example.com', guestPhone: '(239) 555-0142' },
  { guestEmail: null, guestPhone: null },
])('opens no text message for %o', async (contact) => {
  const openUrl = stubBooking(contact);

  await textUnsentPaymentLink('booking', BUSINESS);

  expect(openUrl).not.toHaveBeenCalled();
});
