import type { Account, Block, Booking, BusyTime, Trip } from '@/types/models';

export const USD = { currency: 'USD', currencyExponent: 2 };

export const ACCOUNT = {
  user: { id: 'sam', email: 'sam@example.com', displayName: 'Sam Rivera', emailVerified: true },
  memberships: [
    {
      id: 'membership',
      businessId: 'business',
      userId: 'sam',
      role: 'owner',
      permissions: [
        'viewAllBookings',
        'manageOwnBookings',
        'manageAllBookings',
        'manageAllBlocks',
        'editOwnHours',
        'editAllHours',
        'manageAllContent',
        'editWebsite',
        'editTrips',
        'viewInsights',
        'managePayments',
        'manageTeam',
        'manageBusiness',
      ],
      business: {
        id: 'business',
        name: 'Pine Island Charters',
        slug: 'pine-island',
        timeZone: 'America/New_York',
        ...USD,
      },
    },
  ],
} as Account;

export const TRIP = {
  id: 'trip',
  title: 'Half-Day Inshore',
  species: ['Redfish'],
  durationHours: 4,
  capacity: 2,
  basePrice: 40_000,
  active: true,
  departureTimes: ['07:00', '13:00'],
  coverScene: 'sunrise',
  photos: [] as Trip['photos'],
  pricesByPartySize: [1, 2].map((partySize) => ({
    partySize,
    totalPrice: 40_000,
    depositDue: 10_000,
  })),
} as Trip;

/** Sam's confirmed booking on 2099-06-10, from 08:00 to 12:00. */
export function buildBooking(overrides: Partial<Booking> = {}) {
  return {
    id: 'booking',
    tripId: 'trip',
    tripTitle: 'Half-Day Inshore',
    guestName: 'Dana Whitfield',
    assignedUserId: 'sam',
    mateUserId: null,
    localStart: '2099-06-10T08:00',
    localEnd: '2099-06-10T12:00',
    partySize: 2,
    totalPrice: 40_000,
    amountPaid: 0,
    status: 'confirmed',
    allowedActions: [],
    ...overrides,
  } as Booking;
}

const NINE_TO_TEN = { userId: 'sam', localStart: '2099-06-10T09:00', localEnd: '2099-06-10T10:00' };

export function buildBlock(overrides: Partial<Block> = {}) {
  return { id: 'block', reason: 'Dentist', ...NINE_TO_TEN, ...overrides } as Block;
}

export function buildBusyTime(overrides: Partial<BusyTime> = {}) {
  return { id: 'busy', sourceName: 'Family', ...NINE_TO_TEN, ...overrides } as BusyTime;
}
