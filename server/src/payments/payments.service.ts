import { Injectable } from '@nestjs/common';
import { ReplayMismatchError } from '../common/errors/api-error.js';
import type { PaymentDto, RecordPaymentDto } from './dto/payment.dto.js';
import { type BookingKey, PaymentsRepository } from './payments.repository.js';

/** A booking's Payment rows. A caller that writes holds the booking's row lock. */
@Injectable()
export class PaymentsService {
  constructor(private readonly paymentsRepository: PaymentsRepository) {}

  listPayments(booking: BookingKey): Promise<PaymentDto[]> {
    return this.paymentsRepository.listPayments(booking);
  }

  /** Returns the stored payment if `request` repeats an earlier one. */
  async findReplay(
    booking: BookingKey,
    request: RecordPaymentDto,
  ): Promise<PaymentDto | undefined> {
    const payment = (await this.listPayments(booking)).find(({ id }) => id === request.id);
    if (payment && payment.amount !== request.amount) {
      throw new ReplayMismatchError(
        `Payment ${request.id} has amount ${payment.amount}, not ${request.amount}`,
      );
    }
    return payment;
  }

  createPaidPayment(booking: BookingKey, request: RecordPaymentDto): Promise<PaymentDto> {
    return this.paymentsRepository.insertPaidPayment(booking, request);
  }
}
