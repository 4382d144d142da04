import { Body, Controller, HttpCode, HttpStatus, Param, ParseUUIDPipe, Post } from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { RateLimit } from '../common/access/rate-limit.js';
import { CreatePaymentLinkDto, PaymentDto, RecordPaymentDto } from '../payments/dto/payment.dto.js';
import { BookingPaymentsService } from './booking-payments.service.js';
import { PaymentLinksService } from './payment-links.service.js';

@Controller('api/v1/bookings/:id')
export class BookingPaymentsController {
  constructor(
    private readonly bookingPaymentsService: BookingPaymentsService,
    private readonly paymentLinksService: PaymentLinksService,
  ) {}

  /** Records money that was received outside Skiffbook. More than the balance is a 400. */
  @Post('payments')
  recordPayment(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: RecordPaymentDto,
  ): Promise<PaymentDto> {
    return this.bookingPaymentsService.recordPayment(member, id, body);
  }

  /** Marks a paid payment as refunded. It moves no money. */
  @Post('payments/:paymentId/refund')
  @HttpCode(HttpStatus.OK)
  @RequirePermission('managePayments')
  refundPayment(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Param('paymentId', ParseUUIDPipe) paymentId: string,
  ): Promise<PaymentDto> {
    return this.bookingPaymentsService.refundPayment(member, id, paymentId);
  }

  /** Opens a link for the deposit still due, else the balance, and expires the previous link. */
  @Post('payment-link')
  @RateLimit({ limit: 60, windowMinutes: 60 })
  createPaymentLink(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: CreatePaymentLinkDto,
  ): Promise<PaymentDto> {
    return this.paymentLinksService.replaceLink(member, id, body);
  }
}
