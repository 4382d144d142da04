import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { BadRequestError } from '../common/errors/api-error.js';
import type { PaymentDto, RecordPaymentDto } from '../payments/dto/payment.dto.js';
import { PaymentsService } from '../payments/payments.service.js';
import { assertActionAllowed } from './booking-actions.js';
import type { BookingRecord } from './booking-record.js';
import { BookingWriter } from './booking-writer.js';
import { BookingsRepository } from './bookings.repository.js';

/** Keeps a booking's `amountPaid` and status in step with its payments. */
@Injectable()
export class BookingPaymentsService {
  constructor(
    private readonly database: Database,
    private readonly bookingsRepository: BookingsRepository,
    private readonly bookingWriter: BookingWriter,
    private readonly paymentsService: PaymentsService,
  ) {}

  recordPayment(member: Member, bookingId: string, request: RecordPaymentDto): Promise<PaymentDto> {
    return this.database.runInTransaction(async () => {
      const booking = await this.bookingsRepository.lockBooking(member, bookingId);
      const replay = await this.paymentsService.findReplay(booking, request);
      if (replay) return replay;
      assertActionAllowed(member, booking, 'recordPayment');
      return this.addPayment(booking, request, member.userId);
    });
  }

  /** The caller holds the booking's row lock. */
  async addPayment(
    booking: BookingRecord,
    request: RecordPaymentDto,
    actorUserId: string | null,
  ): Promise<PaymentDto> {
    const balance = booking.totalPrice - booking.amountPaid;
    if (request.amount > balance) {
      throw new BadRequestError(
        'BALANCE_EXCEEDED',
        `amount ${request.amount} exceeds booking balance ${balance}`,
        { balance },
      );
    }
    const payment = await this.paymentsService.createPaidPayment(booking, request);
    const amountPaid = booking.amountPaid + payment.amount;
    const isConfirmedByDeposit = booking.status === 'pending' && amountPaid >= booking.depositDue;
    const status = isConfirmedByDeposit ? 'confirmed' : booking.status;
    await this.bookingWriter.writeBooking({
      booking: { ...booking, amountPaid, status },
      previous: booking,
      actorUserId,
    });
    return payment;
  }
}
