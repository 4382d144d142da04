import { buildBooking } from '@test/fixtures';
import { groupBookings } from './groupBookings';

const TODAY = '2099-06-01';
const EMPTY_HOME = {
  pendingBookings: [],
  nextBookings: [],
  unstaffedBookings: [],
  overdueDepositBookings: [],
  refundDueBookings: [],
};

it('separates website requests from phone bookings that wait for a payment', () => {
  const request = buildBooking({ id: 'request', status: 'pending', source: 'public_site' });
  const phoneBooking = buildBooking({ id: 'phone', status: 'pending', source: 'app_quick' });

  const groups = groupBookings({ ...EMPTY_HOME, pendingBookings: [request, phoneBooking] }, TODAY);

  expect(groups).toMatchObject({ requests: [request], unpaidBookings: [phoneBooking] });
});

it.each(['unstaffedBookings', 'overdueDepositBookings', 'refundDueBookings'])(
  'excludes one of the %s from the later bookings',
  (listName) => {
    const unflagged = buildBooking({ id: 'unflagged' });
    const flagged = buildBooking({ id: 'flagged' });
    const home = { ...EMPTY_HOME, nextBookings: [unflagged, flagged], [listName]: [flagged] };

    expect(groupBookings(home, TODAY).laterBookings).toEqual([unflagged]);
  },
);
