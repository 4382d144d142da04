import { Module } from '@nestjs/common';
import { PaymentsRepository } from './payments.repository.js';
import { PaymentsService } from './payments.service.js';

@Module({ providers: [PaymentsService, PaymentsRepository], exports: [PaymentsService] })
export class PaymentsModule {}
