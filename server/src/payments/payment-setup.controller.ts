import { Body, Controller, Get, Put } from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { PaymentSetupDto, SavePaymentSetupDto } from './dto/payment-setup.dto.js';
import { PaymentSetupService } from './payment-setup.service.js';

@Controller('api/v1/payment-setup')
export class PaymentSetupController {
  constructor(private readonly setupService: PaymentSetupService) {}

  @Get()
  @RequirePermission('managePayments')
  getPaymentSetup(@CurrentMember() member: Member): Promise<PaymentSetupDto> {
    return this.setupService.getSetup(member.businessId);
  }

  @Put()
  @RequirePermission('managePayments')
  savePaymentSetup(
    @CurrentMember() member: Member,
    @Body() body: SavePaymentSetupDto,
  ): Promise<PaymentSetupDto> {
    return this.setupService.saveSetup(member.businessId, body);
  }
}
