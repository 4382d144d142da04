import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database.js';
import { formatDate } from '../common/format/format-time.js';
import { CheckoutsService } from '../payments/checkouts.service.js';
import type {
  CheckoutRequest,
  NotificationRequest,
  PaymentNotification,
} from '../payments/payment-provider.js';
import { PaymentsService } from '../payments/payments.service.js';
import { BookingPaymentsService } from './booking-payments.service.js';
import type { BookingRecord } from './booking-record.js';
import { BookingWriter } from './booking-writer.js';
import { BookingsRepository } from './bookings.repository.js';
import { findOpenLink, type GuestBooking, type GuestPayment } from './guest-view/guest-booking.js';

function buildCheckoutRequest(booking: GuestBooking, link: GuestPayment): CheckoutRequest {
  const { business } = booking;
  return {
    paymentId: link.id,
    accountId: business.paymentAccountId,
    amount: link.amount,
    currency: business.currency,
    currencyExponent: business.currencyExponent,
    description: `${business.name}: ${booking.tripTitle} on ${formatDate(booking.localStart)}`,
    successUrl: `${booking.url}?paid=${link.id}`,
    cancelUrl: booking.url,
  };
}

/** Takes a guest from an open link to the provider's checkout, and records the outcome. */
@Injectable()
export class CardPaymentsService {
  constructor(
    private readonly database: Database,
    private readonly bookingsRepository: BookingsRepository,
    private readonly bookingWriter: BookingWriter,
    private readonly bookingPaymentsService: BookingPaymentsService,
    private readonly checkoutsService: CheckoutsService,
    private readonly paymentsService: PaymentsService,
  ) {}

  /**
   * Returns the address of the checkout, or undefined without an open link. A checkout is created
   * on demand, because a processor expires it within hours, while a link can wait for weeks.
   */
  async startCheckout(booking: GuestBooking): Promise<string | undefined> {
    const link = findOpenLink(booking);
    if (!link || !this.checkoutsService.hasProvider()) return undefined;
    if (link.checkoutUrl) return link.checkoutUrl;

    const checkout = await this.checkoutsService.createCheckout(
      buildCheckoutRequest(booking, link),
    );
    return this.database.runInTransaction(async () => {
      await this.bookingsRepository.lockBookingByKey(booking);
      return this.paymentsService.attachCheckout(booking, link.id, checkout);
    });
  }

  /** A notification about an unknown checkout is ignored: the provider would only repeat it. */
  async receiveNotification(request: NotificationRequest): Promise<void> {
    const notification = await this.checkoutsService.verifyNotification(request);
    const bookingKey =
      notification && (await this.paymentsService.findBookingKey(notification.providerRef));
    if (!notification || !bookingKey) return;

    await this.database.runInTransaction(async () => {
      const booking = await this.bookingsRepository.lockBookingByKey(bookingKey);
      await this.applyNotification(booking, notification);
    });
  }

  private async applyNotification(
    booking: BookingRecord,
    { providerRef, status }: PaymentNotification,
  ): Promise<void> {
    const payments = await this.paymentsService.listPayments(booking);
    const link = payments.find((payment) => payment.providerRef === providerRef);
    if (!link || link.paidAt) return;

    if (status === 'paid') {
      const payment = await this.paymentsService.markLinkPaid(booking, link.id);
      await this.bookingPaymentsService.applyPayment(booking, payment, null);
    } else if (link.status === 'open') {
      // The amount is still due, so the guest gets a new link to try again.
      await this.paymentsService.closeLink(booking, status);
      await this.paymentsService.openLink(booking);
      await this.bookingWriter.publishLinkChange(booking, null);
    }
  }
}
