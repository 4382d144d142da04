import { randomUUID } from 'node:crypto';
import { buildDailyRules, OPEN_DATE, putOverride } from '../support/availability-fixtures.js';
import {
  buildBookingRequest,
  buildTripRequest,
  createBlockFixture,
  createBookingFixture,
  getBooking,
} from '../support/booking-fixtures.js';
import {
  defineMemberCase,
  definePublicCase,
  type RouteContext,
  type RouteRequest,
} from './route-case.js';

type Values = RouteRequest['values'];

const DATES = { startDate: OPEN_DATE, endDate: OPEN_DATE };
const PAST_START = { localStart: '2020-06-10T08:00' };
const GUEST = { name: 'Dana Whitfield', email: 'dana@example.com' };

function referToTrip(values?: Values) {
  return ({ trip }: RouteContext) => ({ ids: [trip.id], values });
}

function referToBooking(values?: Values, overrides?: object) {
  return async ({ owner, trip }: RouteContext) => ({
    ids: [(await createBookingFixture(owner, trip, overrides)).id],
    values,
  });
}

function referToGuest(values?: Values) {
  return async ({ owner, trip }: RouteContext) => ({
    ids: [(await createBookingFixture(owner, trip)).guestId],
    values,
  });
}

function referToBlock(values?: Values) {
  return async ({ owner }: RouteContext) => ({
    ids: [(await createBlockFixture(owner)).id],
    values,
  });
}

export const SCHEDULE_CASES = [
  defineMemberCase('GET /home', [200, 200, 200]),
  defineMemberCase('GET /calendar', [200, 200, 200], () => ({ values: DATES })),

  defineMemberCase('GET /trips', [200, 200, 200]),
  defineMemberCase('POST /trips', [403, 403, 201], () => ({ values: buildTripRequest() })),
  defineMemberCase('GET /trips/{id}', [200, 200, 200], referToTrip()),
  defineMemberCase('PATCH /trips/{id}', [403, 403, 200], referToTrip({ title: 'Flats' })),
  defineMemberCase('DELETE /trips/{id}', [403, 403, 200], referToTrip()),

  defineMemberCase('GET /bookings', [200, 200, 200]),
  defineMemberCase('POST /bookings', [403, 403, 201], ({ owner, trip }) => ({
    values: buildBookingRequest(trip, { assignedUserId: owner.userId }),
  })),
  defineMemberCase('GET /bookings/{id}', [404, 200, 200], referToBooking()),
  defineMemberCase('PATCH /bookings/{id}', [403, 403, 200], referToBooking({ partySize: 3 })),
  defineMemberCase(
    'POST /bookings/{id}/confirm',
    [404, 403, 200],
    referToBooking({}, { paymentChoice: 'card_link' }),
  ),
  defineMemberCase('POST /bookings/{id}/cancel', [404, 403, 200], referToBooking()),
  defineMemberCase('POST /bookings/{id}/complete', [404, 403, 200], referToBooking({}, PAST_START)),
  defineMemberCase('POST /bookings/{id}/no-show', [404, 403, 200], referToBooking({}, PAST_START)),

  defineMemberCase('POST /bookings/{id}/payments', [404, 403, 201], (context) =>
    referToBooking({ id: randomUUID(), method: 'cash', amount: 100 })(context),
  ),
  defineMemberCase('POST /bookings/{id}/payment-link', [404, 403, 201], referToBooking({})),
  defineMemberCase(
    'POST /bookings/{id}/payments/{paymentId}/refund',
    [403, 403, 200],
    async ({ owner, trip }) => {
      const { id } = await createBookingFixture(owner, trip, {
        paymentChoice: 'cash',
        cashAmount: 100,
      });
      return { ids: [id, (await getBooking(owner, id)).payments[0].id] };
    },
  ),
  defineMemberCase('GET /payment-setup', [403, 403, 200]),
  defineMemberCase('PUT /payment-setup', [403, 403, 200], () => ({ values: {} })),
  definePublicCase('POST /payment-notifications', [400, 400, 400], () => ({ values: {} })),

  defineMemberCase('GET /guests', [200, 200, 200]),
  defineMemberCase('GET /guests/{id}', [404, 200, 200], referToGuest()),
  defineMemberCase('PATCH /guests/{id}', [403, 200, 200], referToGuest({ notes: 'Fly only' })),

  defineMemberCase('POST /blocks', [403, 403, 201], () => ({
    values: { localStart: '2099-06-10T09:00', localEnd: '2099-06-10T10:00' },
  })),
  defineMemberCase('PATCH /blocks/{id}', [404, 403, 200], referToBlock({ reason: 'Weather' })),
  defineMemberCase('DELETE /blocks/{id}', [404, 403, 204], referToBlock()),
  defineMemberCase(
    'POST /conflict-alerts/{id}/dismiss',
    [404, 404, 204],
    async ({ owner, trip }) => {
      await createBookingFixture(owner, trip);
      await createBlockFixture(owner);
      return { ids: [(await owner.api.get('/home')).body.conflictAlerts[0].id] };
    },
  ),

  defineMemberCase('GET /availability', [403, 200, 200]),
  defineMemberCase('PUT /availability', [403, 403, 200], () => ({
    values: { instantBook: true, rules: buildDailyRules() },
  })),
  defineMemberCase('GET /availability/preview', [403, 200, 200]),
  defineMemberCase('GET /availability/booking-count', [403, 200, 200], () => ({ values: DATES })),
  defineMemberCase('PUT /availability/overrides/{id}', [403, 404, 200], async ({ owner }) => {
    const id = randomUUID();
    await putOverride(owner, {}, id);
    return { ids: [id], values: { ...DATES, windows: [] } };
  }),
  defineMemberCase('DELETE /availability/overrides/{id}', [403, 403, 204], async ({ owner }) => {
    const id = randomUUID();
    await putOverride(owner, {}, id);
    return { ids: [id] };
  }),
  defineMemberCase('POST /availability/close-date', [403, 201, 201], () => ({
    values: { date: OPEN_DATE },
  })),
  defineMemberCase('POST /availability/reopen-date', [403, 409, 204], () => ({
    values: { date: OPEN_DATE },
  })),

  definePublicCase('GET /public/trips/{id}/slots', [200, 200, 200], referToTrip(DATES)),
  definePublicCase('POST /public/bookings', [201, 201, 201], ({ trip }) => ({
    values: {
      idempotencyKey: randomUUID(),
      tripId: trip.id,
      localStart: `${OPEN_DATE}T08:00`,
      partySize: 2,
      guest: GUEST,
    },
  })),
];
