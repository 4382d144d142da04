import { buildBooking } from '@test/fixtures';
import { groupBookings } from './groupBookings';

const TODAY = '2099-06-01';
const EMPTY_HOME = {
  pendingBookings: [],
  nextBookings: [],
  unstaffedBookings: [],
  overdueDepositBookings: [],
};

it('separates website requests from phone bookings that wait for a payment', () => {
  const request = buildBooking({ id: 'request', status: 'pending', source: 'public_site' });
  const phoneBooking = buildBooking({ id: 'phone', status: 'pending', source: 'app_quick' });

  const groups = groupBookings({ ...EMPTY_HOME, pendingBookings: [request, phoneBooking] }, TODAY);

  expect(groups).toMatchObject({ requests: [request], unpaidBookings: [phoneBooking] });
});

it('leaves an unstaffed booking out of the later bookings', () => {
  const staffed = buildBooking({ id: 'staffed' });
  const unstaffed = buildBooking({ id: 'unstaffed' });
  const home = {
    ...EMPTY_HOME,
    nextBookings: [staffed, unstaffed],
    unstaffedBookings: [unstaffed],
  };

  expect(groupBookings(home, TODAY).laterBookings).toEqual([staffed]);
});
