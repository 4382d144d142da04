import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import type { AmountDueDto, PaymentDto, RecordPaymentDto } from './dto/payment.dto.js';
import type { Checkout } from './payment-provider.js';

export interface BookingKey {
  id: string;
  businessId: string;
}

const PAYMENT_COLUMNS = sql`
  id, booking_id AS "bookingId", amount, method, status, purpose, is_late AS "isLate",
  provider_ref AS "providerRef", paid_at AS "paidAt", created_at AS "createdAt"`;

function matchBooking(booking: BookingKey): Sql {
  return sql`business_id = ${booking.businessId} AND booking_id = ${booking.id}`;
}

@Injectable()
export class PaymentsRepository {
  constructor(private readonly database: Database) {}

  listPayments(booking: BookingKey): Promise<PaymentDto[]> {
    return this.database.queryRows(sql`
      SELECT ${PAYMENT_COLUMNS} FROM payments WHERE ${matchBooking(booking)}
      ORDER BY created_at, id`);
  }

  findBookingKey(providerRef: string): Promise<BookingKey | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT booking_id AS id, business_id AS "businessId" FROM payments
      WHERE provider_ref = ${providerRef}`);
  }

  insertPaidPayment(booking: BookingKey, payment: RecordPaymentDto): Promise<PaymentDto> {
    // now() is the transaction's start, which can precede a link opened while it awaited the lock.
    return this.database.queryRow(sql`
      INSERT INTO payments (id, business_id, booking_id, amount, method, status, paid_at, created_at)
      VALUES (${payment.id}, ${booking.businessId}, ${booking.id}, ${payment.amount},
        ${payment.method}, 'paid', least(${payment.paidAt ?? null}::timestamptz, now()),
        clock_timestamp())
      RETURNING ${PAYMENT_COLUMNS}`);
  }

  insertOpenLink(booking: BookingKey, { amount, purpose }: AmountDueDto): Promise<PaymentDto> {
    return this.database.queryRow(sql`
      INSERT INTO payments (id, business_id, booking_id, amount, method, status, purpose, created_at)
      VALUES (gen_random_uuid(), ${booking.businessId}, ${booking.id}, ${amount}, 'card_link',
        'open', ${purpose}, clock_timestamp())
      RETURNING ${PAYMENT_COLUMNS}`);
  }

  closeOpenLink(
    booking: BookingKey,
    status: 'expired' | 'failed',
  ): Promise<PaymentDto | undefined> {
    return this.database.queryOptionalRow(sql`
      UPDATE payments SET status = ${status} WHERE ${matchBooking(booking)} AND status = 'open'
      RETURNING ${PAYMENT_COLUMNS}`);
  }

  /** Returns the link's first checkout, or undefined if the link is no longer open. */
  attachCheckout(
    booking: BookingKey,
    paymentId: string,
    checkout: Checkout,
  ): Promise<Checkout | undefined> {
    return this.database.queryOptionalRow(sql`
      UPDATE payments
      SET provider_ref = coalesce(provider_ref, ${checkout.providerRef}),
        checkout_url = coalesce(checkout_url, ${checkout.url})
      WHERE id = ${paymentId} AND ${matchBooking(booking)} AND status = 'open'
      RETURNING provider_ref AS "providerRef", checkout_url AS url`);
  }

  markLinkPaid(booking: BookingKey, paymentId: string): Promise<PaymentDto> {
    return this.database.queryRow(sql`
      UPDATE payments SET status = 'paid', paid_at = now(), is_late = status <> 'open'
      WHERE id = ${paymentId} AND ${matchBooking(booking)}
      RETURNING ${PAYMENT_COLUMNS}`);
  }

  markPaymentRefunded(booking: BookingKey, paymentId: string): Promise<PaymentDto> {
    return this.database.queryRow(sql`
      UPDATE payments SET status = 'refunded' WHERE id = ${paymentId} AND ${matchBooking(booking)}
      RETURNING ${PAYMENT_COLUMNS}`);
  }
}
