import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { BOOKING_STATUSES } from '../../src/bookings/dto/booking.dto.js';
import { createBookingFixture, createBusinessFixture } from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

const LEGAL_MOVES = [
  { status: 'pending', timing: 'future', action: 'confirm', expectedStatus: 'confirmed' },
  { status: 'pending', timing: 'past', action: 'confirm', expectedStatus: 'confirmed' },
  { status: 'pending', timing: 'future', action: 'cancel', expectedStatus: 'cancelled' },
  { status: 'pending', timing: 'past', action: 'cancel', expectedStatus: 'cancelled' },
  { status: 'confirmed', timing: 'future', action: 'cancel', expectedStatus: 'cancelled' },
  { status: 'confirmed', timing: 'past', action: 'cancel', expectedStatus: 'cancelled' },
  { status: 'confirmed', timing: 'past', action: 'complete', expectedStatus: 'completed' },
  { status: 'confirmed', timing: 'past', action: 'no-show', expectedStatus: 'no_show' },
];

const ALL_MOVES = BOOKING_STATUSES.flatMap((status) =>
  ['future', 'past'].flatMap((timing) =>
    ['confirm', 'cancel', 'complete', 'no-show'].map((action) => ({ status, timing, action })),
  ),
);

const ILLEGAL_MOVES = ALL_MOVES.filter(
  ({ status, timing, action }) =>
    !LEGAL_MOVES.some(
      (move) => move.status === status && move.timing === timing && move.action === action,
    ),
);

async function attemptMove(move: { status: string; timing: string; action: string }) {
  const { owner, trip } = await createBusinessFixture(app);
  const localStart = move.timing === 'past' ? '2020-06-10T08:00' : '2099-06-10T08:00';
  const { id } = await createBookingFixture(owner, trip, { localStart });
  await app.database.executeStatement(
    sql`UPDATE bookings SET status = ${move.status} WHERE id = ${id}`,
  );
  return owner.api.post(`/bookings/${id}/${move.action}`);
}

it.each(LEGAL_MOVES)('applies $action to a $timing $status booking', async (move) => {
  const response = await attemptMove(move);

  expect(response.body.status).toBe(move.expectedStatus);
});

it.each(ILLEGAL_MOVES)('refuses $action for a $timing $status booking', async (move) => {
  const response = await attemptMove(move);

  expect(response.body).toMatchObject({ statusCode: 409, code: 'ACTION_NOT_ALLOWED' });
});
