import { createBookingFixture, getRelativeDate } from './api';
import { AppDriver } from './AppDriver';
import { createLongNameBusinessFixture, generateLongEmail, LONG_NAMES } from './longNameBusiness';

/** A pending booking today, whose guide, trip and guest have names of 40 characters. */
export async function createLongNamesBooking() {
  const { owner, trip } = await createLongNameBusinessFixture({
    species: ['Atlantic Goliath Grouper', 'Spotted Seatrout', 'Tarpon'],
    basePrice: 1_234_550,
    departureTimes: ['06:00', '10:30', '12:30', '17:00'],
  });
  const booking = await createBookingFixture(owner, trip, {
    localStart: `${getRelativeDate(0)}T10:30`,
    guest: {
      name: LONG_NAMES.guest,
      phone: '+44 20 7946 0958',
      email: generateLongEmail(),
    },
    paymentChoice: 'card_link',
    notes: 'Left-handed reel',
  });
  return { owner, booking };
}

export async function openWithLongNames(app: AppDriver, path: string) {
  await app.openAs((await createLongNamesBooking()).owner, path);
}
