import { Controller, HttpCode, HttpStatus, Post, type RawBodyRequest, Req } from '@nestjs/common';
import type { Request } from 'express';
import { Public } from '../common/access/access.decorators.js';
import { CardPaymentsService } from './card-payments.service.js';

@Controller('api/v1/payment-notifications')
export class PaymentNotificationsController {
  constructor(private readonly cardPaymentsService: CardPaymentsService) {}

  /** The payment provider's webhook. The provider defines the body and its signature. */
  @Post()
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  receivePaymentNotification(@Req() request: RawBodyRequest<Request>): Promise<void> {
    const { rawBody = Buffer.alloc(0), headers } = request;
    return this.cardPaymentsService.receiveNotification({ rawBody, headers });
  }
}
