import { PaymentSetupService } from '../../src/payments/payment-setup.service.js';
import type { SeedContext } from './seed-context.js';

export async function seedPaymentSetup({ app, owner }: SeedContext): Promise<void> {
  await app.get(PaymentSetupService).saveSetup(owner.businessId, {
    paymentInstructions:
      'Zelle to (239) 555-0100, with your trip date in the note. Cash is welcome at the dock.',
    paymentUrl: 'https://pay.example.com/sam',
    cancellationPolicy:
      'Cancel at least 7 days ahead for a full refund of your deposit. If the captain calls the trip off for weather, you choose a new date or a full refund.',
  });
}
