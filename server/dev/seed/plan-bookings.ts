import { faker } from '@faker-js/faker/locale/en_US';
import type { BookingSource, BookingStatus } from '../../src/bookings/dto/booking.dto.js';
import type { SeedTrips } from './seed-trips.js';

export interface BookingPlan {
  dayOffset: number;
  time: string;
  trip: keyof SeedTrips;
  guestName: string;
  partySize: number;
  status: BookingStatus;
  source: BookingSource;
  paid: 'nothing' | 'deposit' | 'total';
  crew: 'owner' | 'ownerAndMate' | 'guide';
}

type Departure = Pick<BookingPlan, 'time' | 'trip'>;

function planBooking(
  dayOffset: number,
  time: string,
  trip: BookingPlan['trip'],
  guestName: string,
  overrides: Partial<BookingPlan> = {},
): BookingPlan {
  const isPast = dayOffset < 0;
  return {
    dayOffset,
    time,
    trip,
    guestName,
    partySize: 2,
    status: isPast ? 'completed' : 'confirmed',
    source: 'public_site',
    paid: isPast ? 'total' : 'deposit',
    crew: 'owner',
    ...overrides,
  };
}

/** The days around today, which screenshots and end-to-end tests refer to. */
const FEATURED_PLANS = [
  planBooking(-199, '07:00', 'inshore', 'Elena Marsh'),
  planBooking(-120, '07:00', 'inshore', 'Dana Whitfield'),
  planBooking(-62, '17:00', 'sunset', 'Elena Marsh', { source: 'app_quick' }),
  planBooking(-2, '07:00', 'offshore', 'Ana Lindqvist', { partySize: 5, crew: 'ownerAndMate' }),
  planBooking(-1, '07:00', 'inshore', 'Joel Brandt', { status: 'confirmed' }),
  planBooking(0, '07:00', 'inshore', 'Dana Whitfield', { partySize: 4, crew: 'ownerAndMate' }),
  planBooking(0, '13:00', 'fly', 'Marcus Oyelaran', { paid: 'total', source: 'app_quick' }),
  planBooking(1, '07:00', 'inshore', 'Lee Park', { partySize: 3 }),
  planBooking(2, '13:00', 'inshore', 'Kim Sato', { source: 'external', crew: 'guide' }),
  planBooking(4, '07:00', 'offshore', 'Chris Albright', { partySize: 6, crew: 'ownerAndMate' }),
  planBooking(6, '17:00', 'sunset', 'Tom Becker', { source: 'app_quick' }),
  planBooking(8, '07:00', 'inshore', 'Priya Nair', {
    partySize: 3,
    status: 'pending',
    paid: 'nothing',
  }),
];

/** The weekday of this day has no weekly hours, and any plan that falls on it is dropped. */
const CLOSED_DAY_OFFSET = 3;

const TYPICAL_DAYS: Departure[][] = [
  [{ time: '07:00', trip: 'inshore' }],
  [{ time: '13:00', trip: 'inshore' }],
  [{ time: '07:00', trip: 'offshore' }],
  [
    { time: '07:00', trip: 'inshore' },
    { time: '13:00', trip: 'fly' },
  ],
  [
    { time: '07:00', trip: 'inshore' },
    { time: '17:00', trip: 'sunset' },
  ],
  [{ time: '07:00', trip: 'fly' }],
];

function planRandomDay(dayOffset: number, guestNames: string[]): BookingPlan[] {
  return faker.helpers.arrayElement(TYPICAL_DAYS).map(({ time, trip }) =>
    planBooking(dayOffset, time, trip, faker.helpers.arrayElement(guestNames), {
      partySize: faker.number.int({ min: 2, max: 4 }),
      source: faker.helpers.weightedArrayElement<BookingSource>([
        { weight: 57, value: 'public_site' },
        { weight: 33, value: 'app_quick' },
        { weight: 10, value: 'external' },
      ]),
      ...(faker.datatype.boolean(0.05) && { status: 'cancelled', paid: 'deposit' }),
    }),
  );
}

/** Plans a year of history and two months ahead. The result is the same on every run. */
export function planBookings(): BookingPlan[] {
  faker.seed(7);
  const guestNames = faker.helpers.multiple(
    () => `${faker.person.firstName()} ${faker.person.lastName()}`,
    { count: 160 },
  );
  const plans = [...FEATURED_PLANS];
  for (let dayOffset = -365; dayOffset <= 60; dayOffset += 1) {
    const isReserved =
      (dayOffset >= 0 && dayOffset <= 12) ||
      FEATURED_PLANS.some((plan) => plan.dayOffset === dayOffset);
    // Business grows over the year, and thins out into the future.
    const probability = dayOffset < 0 ? 0.65 + dayOffset / 1500 : 0.35;
    if (!isReserved && faker.datatype.boolean(probability)) {
      plans.push(...planRandomDay(dayOffset, guestNames));
    }
  }
  return plans.filter(({ dayOffset }) => (dayOffset - CLOSED_DAY_OFFSET) % 7 !== 0);
}
