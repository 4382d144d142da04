import { Body, Controller, Param, ParseUUIDPipe, Post } from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { PaymentDto, RecordPaymentDto } from '../payments/dto/payment.dto.js';
import { BookingPaymentsService } from './booking-payments.service.js';

@Controller('api/v1/bookings/:id')
export class BookingPaymentsController {
  constructor(private readonly bookingPaymentsService: BookingPaymentsService) {}

  /** Records money that was received outside Skiffbook. More than the balance is a 400. */
  @Post('payments')
  recordPayment(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: RecordPaymentDto,
  ): Promise<PaymentDto> {
    return this.bookingPaymentsService.recordPayment(member, id, body);
  }
}
