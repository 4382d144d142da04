import {
  callApi,
  createBookingFixture,
  createOwnerFixture,
  createTripFixture,
  getRelativeDate,
} from './api';
import { AppDriver } from './AppDriver';

/** A pending booking today, whose guide, trip and guest have names of 40 characters or more. */
export async function createLongNamesBooking(overrides: object = {}) {
  const owner = await createOwnerFixture();
  await callApi(owner, 'PATCH', '/account', {
    displayName: 'Bartholomew-Alexander Vanderhoeven-Smith',
  });
  const trip = await createTripFixture(owner, {
    title: 'Ten Thousand Islands Backcountry Tarpon Run',
    species: ['Atlantic Goliath Grouper', 'Spotted Seatrout', 'Tarpon'],
    basePrice: 1_234_550,
    departureTimes: ['06:00', '10:30', '12:30', '17:00'],
  });
  const booking = await createBookingFixture(owner, trip, {
    localStart: `${getRelativeDate(0)}T10:30`,
    guest: {
      name: 'Maximiliana Featherstonehaugh-Cholmondeley',
      phone: '+44 20 7946 0958',
      email: 'maximiliana.featherstonehaugh@example.com',
    },
    paymentChoice: 'card_link',
    notes: 'Left-handed reel',
    ...overrides,
  });
  return { owner, booking };
}

export async function openWithLongNames(app: AppDriver, path: string) {
  await app.openAs((await createLongNamesBooking()).owner, path);
}
