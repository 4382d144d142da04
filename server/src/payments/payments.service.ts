import { Injectable } from '@nestjs/common';
import { ConflictError, NotFoundError, ReplayMismatchError } from '../common/errors/api-error.js';
import { type BookingAmounts, calculateAmountDue } from './calculate-amount-due.js';
import { CheckoutsService } from './checkouts.service.js';
import type { PaymentDto, RecordPaymentDto } from './dto/payment.dto.js';
import type { Checkout } from './payment-provider.js';
import { type BookingKey, PaymentsRepository } from './payments.repository.js';

/** A booking's Payment rows. A caller that writes holds the booking's row lock. */
@Injectable()
export class PaymentsService {
  constructor(
    private readonly paymentsRepository: PaymentsRepository,
    private readonly checkoutsService: CheckoutsService,
  ) {}

  listPayments(booking: BookingKey): Promise<PaymentDto[]> {
    return this.paymentsRepository.listPayments(booking);
  }

  async hasOpenLink(booking: BookingKey): Promise<boolean> {
    return (await this.listPayments(booking)).some(({ status }) => status === 'open');
  }

  findBookingKey(providerRef: string): Promise<BookingKey | undefined> {
    return this.paymentsRepository.findBookingKey(providerRef);
  }

  /** Returns the stored payment if `request` repeats an earlier one. */
  async findReplay(
    booking: BookingKey,
    request: RecordPaymentDto,
  ): Promise<PaymentDto | undefined> {
    const payment = await this.findPayment(booking, request.id);
    if (payment && (payment.amount !== request.amount || payment.method === 'card_link')) {
      throw new ReplayMismatchError(
        `Payment ${request.id} exists with method ${payment.method} and amount ${payment.amount}`,
      );
    }
    return payment;
  }

  createPaidPayment(booking: BookingKey, request: RecordPaymentDto): Promise<PaymentDto> {
    return this.paymentsRepository.insertPaidPayment(booking, request);
  }

  /** The booking must have a balance and no open link. */
  openLink(booking: BookingKey & BookingAmounts): Promise<PaymentDto> {
    return this.paymentsRepository.insertOpenLink(booking, calculateAmountDue(booking));
  }

  /** Closes the booking's open link, if it has one, together with its checkout. */
  async closeLink(booking: BookingKey, status: 'expired' | 'failed'): Promise<void> {
    const link = await this.paymentsRepository.closeOpenLink(booking, status);
    if (link?.providerRef) await this.checkoutsService.enqueueExpiry(link.providerRef);
  }

  /**
   * Returns the address of the link's checkout, or undefined if the link has closed. A link keeps
   * its first checkout and any other is expired, so that a guest cannot pay one link twice.
   */
  async attachCheckout(
    booking: BookingKey,
    paymentId: string,
    checkout: Checkout,
  ): Promise<string | undefined> {
    const attached = await this.paymentsRepository.attachCheckout(booking, paymentId, checkout);
    if (attached?.providerRef !== checkout.providerRef) {
      await this.checkoutsService.enqueueExpiry(checkout.providerRef);
    }
    return attached?.url;
  }

  markLinkPaid(booking: BookingKey, paymentId: string): Promise<PaymentDto> {
    return this.paymentsRepository.markLinkPaid(booking, paymentId);
  }

  async markPaymentRefunded(booking: BookingKey, paymentId: string): Promise<PaymentDto> {
    const payment = await this.findPayment(booking, paymentId);
    if (!payment) throw new NotFoundError('Payment', paymentId);
    if (payment.status !== 'paid') {
      throw new ConflictError(
        'ACTION_NOT_ALLOWED',
        `Payment ${paymentId} has status ${payment.status}, not paid`,
      );
    }
    return this.paymentsRepository.markPaymentRefunded(booking, paymentId);
  }

  private async findPayment(
    booking: BookingKey,
    paymentId: string,
  ): Promise<PaymentDto | undefined> {
    return (await this.listPayments(booking)).find(({ id }) => id === paymentId.toLowerCase());
  }
}
