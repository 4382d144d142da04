import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildBooking } from '@test/fixtures';
import { waitFor } from '@testing-library/react-native';
import { endSession, useSessionStore } from '@/stores/sessionStore';
import { queryClient } from '../queryClient';
import { pruneCache, restoreCache, watchCache } from './persistedCache';

const UUID = '00000000-0000-4000-8000-000000000000';
const INSTANT = '2099-06-10T12:00:00.000Z';

/** Every field of a booking, at a realistic length. */
const FULL_BOOKING = buildBooking({
  id: UUID,
  businessId: UUID,
  tripId: UUID,
  guestId: UUID,
  assignedUserId: UUID,
  mateUserId: UUID,
  createdBy: UUID,
  start: INSTANT,
  end: INSTANT,
  createdAt: INSTANT,
  guestPhone: '(239) 555-0142',
  guestEmail: 'dana.whitfield@example.com',
  depositDue: 10_000,
  source: 'public_site',
  notes: 'x'.repeat(200),
  allowedActions: ['cancel', 'edit', 'assign', 'recordPayment', 'sendPaymentLink'],
});

let stopWatching: () => void;

function signIn(userId: string) {
  useSessionStore.setState({ token: 'token', userId, businessId: 'business' });
}

async function cacheMonths(monthCount: number, bookingCount = 1) {
  for (let month = 0; month < monthCount; month += 1) {
    queryClient.setQueryData(['calendar', month], {
      bookings: Array(bookingCount).fill(FULL_BOOKING),
    });
  }
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(monthCount));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  queryClient.clear();
  signIn('sam');
  stopWatching = watchCache();
});

afterEach(() => stopWatching());

it('stores 14 months of 1,500 bookings a year in under 2 MB', async () => {
  await cacheMonths(14, 125);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(entries.flat().join('').length).toBeLessThan(2_000_000);
});

it.each([
  ['sam', 1],
  ['alex', 0],
])('restores for %s %i stored queries', async (userId, expectedCount) => {
  await cacheMonths(1);
  queryClient.clear();
  signIn(userId);

  await restoreCache();

  expect(queryClient.getQueryCache().getAll()).toHaveLength(expectedCount);
});

it('deletes the queries outside the offline set', async () => {
  await cacheMonths(3);

  await pruneCache([['calendar', 2]]);

  expect(await AsyncStorage.getAllKeys()).toEqual(['skiffbook.cache.sam.business-["calendar",2]']);
});

it('clears storage on sign-out', async () => {
  await cacheMonths(1);

  endSession();

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});
