import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import type { SavePaymentSetupDto } from './dto/payment-setup.dto.js';

@Injectable()
export class PaymentSetupRepository {
  constructor(private readonly database: Database) {}

  getSetup(businessId: string): Promise<Required<SavePaymentSetupDto>> {
    return this.database.queryRow(sql`
      SELECT payment_instructions AS "paymentInstructions", payment_url AS "paymentUrl",
        cancellation_policy AS "cancellationPolicy"
      FROM businesses WHERE id = ${businessId}`);
  }

  async updateSetup(businessId: string, setup: SavePaymentSetupDto): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE businesses
      SET payment_instructions = ${setup.paymentInstructions ?? null},
        payment_url = ${setup.paymentUrl ?? null},
        cancellation_policy = ${setup.cancellationPolicy ?? null}
      WHERE id = ${businessId}`);
  }
}
