import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import type { PaymentDto, RecordPaymentDto } from './dto/payment.dto.js';

export interface BookingKey {
  id: string;
  businessId: string;
}

const PAYMENT_COLUMNS = sql`
  id, booking_id AS "bookingId", amount, method, status, provider_ref AS "providerRef",
  paid_at AS "paidAt", created_at AS "createdAt"`;

@Injectable()
export class PaymentsRepository {
  constructor(private readonly database: Database) {}

  listPayments(booking: BookingKey): Promise<PaymentDto[]> {
    return this.database.queryRows(sql`
      SELECT ${PAYMENT_COLUMNS} FROM payments
      WHERE business_id = ${booking.businessId} AND booking_id = ${booking.id}
      ORDER BY created_at, id`);
  }

  insertPaidPayment(booking: BookingKey, payment: RecordPaymentDto): Promise<PaymentDto> {
    return this.database.queryRow(sql`
      INSERT INTO payments (id, business_id, booking_id, amount, method, status, paid_at)
      VALUES (${payment.id}, ${booking.businessId}, ${booking.id}, ${payment.amount},
        ${payment.method}, 'paid', least(${payment.paidAt ?? null}::timestamptz, now()))
      RETURNING ${PAYMENT_COLUMNS}`);
  }
}
