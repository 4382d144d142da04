import { Module } from '@nestjs/common';
import { CheckoutsService } from './checkouts.service.js';
import { PaymentSetupController } from './payment-setup.controller.js';
import { PaymentSetupRepository } from './payment-setup.repository.js';
import { PaymentSetupService } from './payment-setup.service.js';
import { PaymentsRepository } from './payments.repository.js';
import { PaymentsService } from './payments.service.js';

@Module({
  controllers: [PaymentSetupController],
  providers: [
    CheckoutsService,
    PaymentSetupRepository,
    PaymentSetupService,
    PaymentsRepository,
    PaymentsService,
  ],
  exports: [CheckoutsService, PaymentsService],
})
export class PaymentsModule {}
