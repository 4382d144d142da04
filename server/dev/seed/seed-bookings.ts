import { randomUUID } from 'node:crypto';
import sql, { type Sql } from 'sql-template-tag';
import { GuestsService } from '../../src/guests/guests.service.js';
import { calculatePrice } from '../../src/trips/calculate-price.js';
import type { TripDto } from '../../src/trips/dto/trip.dto.js';
import { type BookingPlan, planBookings } from './plan-bookings.js';
import { getSeedInstant, type SeedContext } from './seed-context.js';
import type { SeedTrips } from './seed-trips.js';

/** Writes rows directly, because the services cannot backdate a booking. */
export async function seedBookings(context: SeedContext, trips: SeedTrips): Promise<void> {
  for (const [index, plan] of planBookings().entries()) {
    const guest = await context.app.get(GuestsService).saveBookingGuest(context.owner, {
      name: plan.guestName,
      email: `${plan.guestName.toLowerCase().replace(/[^a-z]+/g, '.')}@example.com`,
      phone: `(239) 555-01${String((index + 40) % 100).padStart(2, '0')}`,
    });
    await insertBooking(context, plan, trips[plan.trip], guest.id);
  }
}

async function insertBooking(
  { database, owner, guideUserId, mateUserId }: SeedContext,
  plan: BookingPlan,
  trip: TripDto,
  guestId: string,
): Promise<void> {
  const bookingId = randomUUID();
  const price = calculatePrice(trip, Math.min(plan.partySize, trip.capacity));
  const amountPaid = { nothing: 0, deposit: price.depositDue, total: price.totalPrice }[plan.paid];
  const start = getSeedInstant(plan.dayOffset, plan.time);
  const createdAt =
    plan.status === 'pending'
      ? sql`now() - interval '2 hours'`
      : getSeedInstant(
          Math.min(plan.dayOffset - 14, -1 - (Math.abs(plan.dayOffset) % 14)),
          '19:30',
        );

  await database.executeStatement(sql`
    INSERT INTO bookings (id, business_id, trip_id, guest_id, assigned_user_id, mate_user_id,
      start_at, end_at, party_size, base_price, extra_guest_price, deposit_pct, total_price,
      deposit_due, amount_paid, source, status, created_by, created_at)
    VALUES (${bookingId}, ${owner.businessId}, ${trip.id}, ${guestId},
      ${plan.crew === 'guide' ? guideUserId : owner.userId},
      ${plan.crew === 'ownerAndMate' ? mateUserId : null},
      ${start}, ${start} + ${trip.durationHours} * interval '1 hour', ${price.partySize},
      ${trip.basePrice}, ${trip.extraGuestPrice}, ${trip.depositPct}, ${price.totalPrice},
      ${price.depositDue}, ${amountPaid}, ${plan.source}, ${plan.status},
      ${plan.source === 'public_site' ? null : owner.userId}, ${createdAt})`);

  const insertPayment = (amount: number, method: string, paidAt: Sql): Promise<number> =>
    database.executeStatement(sql`
      INSERT INTO payments
        (id, business_id, booking_id, amount, method, status, purpose, paid_at, created_at)
      VALUES (${randomUUID()}, ${owner.businessId}, ${bookingId}, ${amount}, ${method}, 'paid',
        ${method === 'card_link' ? 'deposit' : null}, ${paidAt}, ${paidAt})`);
  if (plan.paid !== 'nothing') await insertPayment(price.depositDue, 'card_link', createdAt);
  if (plan.paid === 'total') {
    await insertPayment(amountPaid - price.depositDue, 'cash', sql`least(${start}, now())`);
  }
}
