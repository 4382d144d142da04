import {
  callApi,
  createBookingFixture,
  createOwnerFixture,
  createTripFixture,
  generateEmail,
  getRelativeDate,
} from './api';

/** A pending party of four with an open link: a total of $500 and a deposit of $125. */
export async function createLinkBooking(overrides: object = {}) {
  const owner = await createOwnerFixture();
  const trip = await createTripFixture(owner, {
    meetingPoint: 'Matlacha Park boat ramp, 4577 Pine Island Road',
    guestInstructions:
      'Bring polarized sunglasses, a hat and lunch. Licenses and tackle are included.',
  });
  await callApi(owner, 'PUT', '/payment-setup', {
    cancellationPolicy: 'Cancel at least 7 days ahead for a full refund of your deposit.',
  });
  const { id } = await createBookingFixture(owner, trip, {
    localStart: `${getRelativeDate(5)}T08:00`,
    partySize: 4,
    guest: { name: 'Dana Whitfield', phone: '(239) 555-0142', email: generateEmail() },
    paymentChoice: 'card_link',
    ...overrides,
  });
  const path = `/bookings/${id}`;
  return { owner, path, booking: await callApi(owner, 'GET', path) };
}
