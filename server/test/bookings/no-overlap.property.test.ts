import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listAssigneeIds } from '../../src/bookings/booking-record.js';
import type { BookingDto } from '../../src/bookings/dto/booking.dto.js';
import { createMemberFixture } from '../support/account-fixtures.js';
import {
  createBookingFixture,
  createBusinessFixture,
  createTripFixture,
  postBooking,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

const operationArbitrary = fc.record({
  kind: fc.constantFrom('create', 'create', 'move', 'reassign', 'cancel'),
  hour: fc.integer({ min: 0, max: 23 }),
  tripIndex: fc.nat(1),
  crewIndex: fc.nat(4),
  bookingIndex: fc.nat(),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createSchedule() {
  const { owner, trip } = await createBusinessFixture(app);
  const trips = [trip, await createTripFixture(owner, { durationHours: 1.5 })];
  const guide = await createMemberFixture(app, owner, 'guide');
  const mate = await createMemberFixture(app, owner, 'mate');
  const crews = [
    { assignedUserId: owner.userId, mateUserId: null },
    { assignedUserId: guide.userId, mateUserId: null },
    { assignedUserId: owner.userId, mateUserId: mate.userId },
    { assignedUserId: guide.userId, mateUserId: mate.userId },
    { assignedUserId: owner.userId, mateUserId: guide.userId },
  ];
  const bookingIds = [(await createBookingFixture(owner, trip)).id];

  async function applyOperation({ kind, hour, tripIndex, crewIndex, bookingIndex }: Operation) {
    const localStart = `2099-06-10T${String(hour).padStart(2, '0')}:00`;
    const path = `/bookings/${bookingIds[bookingIndex % bookingIds.length]}`;
    if (kind === 'cancel') return owner.api.post(`${path}/cancel`);
    if (kind === 'move') return owner.api.patch(path, { localStart, tripId: trips[tripIndex].id });
    if (kind === 'reassign') return owner.api.patch(path, crews[crewIndex]);
    const response = await postBooking(owner, trips[tripIndex], {
      localStart,
      ...crews[crewIndex],
    });
    if (response.ok) bookingIds.push(response.body.id);
    return response;
  }

  return { owner, applyOperation };
}

function listDoubleBookings(bookings: BookingDto[]) {
  return bookings.filter((first) =>
    bookings.some(
      (second) =>
        first.id !== second.id &&
        first.start < second.end &&
        second.start < first.end &&
        listAssigneeIds(first).some((userId) => listAssigneeIds(second).includes(userId)),
    ),
  );
}

it('never books a person twice under concurrent creates, moves and cancellations', async () => {
  const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 6 }), {
    minLength: 4,
    maxLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const { owner, applyOperation } = await createSchedule();
      for (const batch of batches) {
        const responses = await Promise.all(batch.map(applyOperation));
        const { body } = await owner.api.get('/bookings', { status: 'upcoming', limit: 100 });

        for (const { status } of responses) expect([200, 201, 409]).toContain(status);
        expect(listDoubleBookings(body.items)).toEqual([]);
      }
    }),
    { seed: 20_270_312, numRuns: 20 },
  );
});
