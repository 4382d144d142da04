import type { SeedContext } from './seed-context.js';

export async function seedPaymentSetup(context: SeedContext): Promise<void> {
  await Promise.resolve(context);
}
