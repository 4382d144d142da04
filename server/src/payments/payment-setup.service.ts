import { Injectable } from '@nestjs/common';
import { CheckoutsService } from './checkouts.service.js';
import type { PaymentSetupDto, SavePaymentSetupDto } from './dto/payment-setup.dto.js';
import { PaymentSetupRepository } from './payment-setup.repository.js';

@Injectable()
export class PaymentSetupService {
  constructor(
    private readonly setupRepository: PaymentSetupRepository,
    private readonly checkoutsService: CheckoutsService,
  ) {}

  async getSetup(businessId: string): Promise<PaymentSetupDto> {
    const setup = await this.setupRepository.getSetup(businessId);
    return { ...setup, isCardPaymentAvailable: this.checkoutsService.hasProvider() };
  }

  async saveSetup(businessId: string, setup: SavePaymentSetupDto): Promise<PaymentSetupDto> {
    await this.setupRepository.updateSetup(businessId, setup);
    return this.getSetup(businessId);
  }
}
