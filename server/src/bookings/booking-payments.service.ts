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

  /** Records a refund that the owner made elsewhere. The booking keeps its status. */
  refundPayment(member: Member, bookingId: string, paymentId: string): Promise<PaymentDto> {
    return this.database.runInTransaction(async () => {
      const booking = await this.bookingsRepository.lockBooking(member, bookingId);
      const payment = await this.paymentsService.markPaymentRefunded(booking, paymentId);
      await this.bookingWriter.writeBooking({
        booking: { ...booking, amountPaid: booking.amountPaid - payment.amount },
        previous: booking,
        actorUserId: member.userId,
      });
      return payment;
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
    await this.applyPayment(booking, payment, actorUserId);
    return payment;
  }

  /** Adds a payment that has just become paid to the booking, whose row lock the caller holds. */
  applyPayment(
    booking: BookingRecord,
    receivedPayment: PaymentDto,
    actorUserId: string | null,
  ): Promise<void> {
    const amountPaid = booking.amountPaid + receivedPayment.amount;
    const isConfirmedByDeposit = booking.status === 'pending' && amountPaid >= booking.depositDue;
    const status = isConfirmedByDeposit ? 'confirmed' : booking.status;
    return this.bookingWriter.writeBooking({
      booking: { ...booking, amountPaid, status },
      previous: booking,
      actorUserId,
      receivedPayment,
    });
  }
}
