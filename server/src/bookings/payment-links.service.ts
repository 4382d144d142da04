import { Injectable, type OnModuleInit } from '@nestjs/common';
import { GUEST_EMAIL_JOB } from '../booking-emails/booking-event.js';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import type { CreatePaymentLinkDto, PaymentDto } from '../payments/dto/payment.dto.js';
import { PaymentsService } from '../payments/payments.service.js';
import { assertActionAllowed } from './booking-actions.js';
import type { BookingRecord } from './booking-record.js';
import { type BookingChange, BookingWriter, hasEnteredStatus } from './booking-writer.js';
import { BookingsRepository } from './bookings.repository.js';

const AMOUNT_FIELDS = ['totalPrice', 'depositDue', 'amountPaid'] as const;

function invalidatesLink(change: BookingChange): boolean {
  const { booking, previous } = change;
  if (!previous) return false;
  const hasNewAmounts = AMOUNT_FIELDS.some((field) => booking[field] !== previous[field]);
  return hasNewAmounts || hasEnteredStatus(change, 'cancelled');
}

/** A pending request gets no link, because paying would confirm it without the guide's answer. */
function needsDepositLink(change: BookingChange): boolean {
  const { source, amountPaid, depositDue } = change.booking;
  return (
    source === 'public_site' && hasEnteredStatus(change, 'confirmed') && amountPaid < depositDue
  );
}

/** Opens and expires payment links. A booking has at most one open link. */
@Injectable()
export class PaymentLinksService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly bookingsRepository: BookingsRepository,
    private readonly bookingWriter: BookingWriter,
    private readonly jobQueue: JobQueue,
    private readonly paymentsService: PaymentsService,
  ) {}

  onModuleInit(): void {
    this.bookingWriter.changes.addListener((change) => this.updateLink(change));
  }

  replaceLink(
    member: Member,
    bookingId: string,
    request: CreatePaymentLinkDto,
  ): Promise<PaymentDto> {
    return this.database.runInTransaction(async () => {
      const booking = await this.bookingsRepository.lockBooking(member, bookingId);
      assertActionAllowed(member, booking, 'sendPaymentLink');
      await this.paymentsService.closeLink(booking, 'expired');
      await this.bookingWriter.publishLinkChange(booking, member.userId);
      return request.delivery === 'manual'
        ? this.paymentsService.openLink(booking)
        : this.sendLink(booking);
    });
  }

  /** Opens a link and emails it, if the guest has an address. The caller holds the row lock. */
  async sendLink(booking: BookingRecord): Promise<PaymentDto> {
    const link = await this.paymentsService.openLink(booking);
    await this.jobQueue.enqueueJob(GUEST_EMAIL_JOB, {
      businessId: booking.businessId,
      bookingId: booking.id,
      event: { type: 'link_opened', paymentId: link.id },
    });
    return link;
  }

  private async updateLink(change: BookingChange): Promise<void> {
    const { booking } = change;
    if (invalidatesLink(change)) await this.paymentsService.closeLink(booking, 'expired');
    if (!needsDepositLink(change)) return;
    const hasOpenLink = change.previous && (await this.paymentsService.hasOpenLink(booking));
    if (!hasOpenLink) await this.paymentsService.openLink(booking);
  }
}
