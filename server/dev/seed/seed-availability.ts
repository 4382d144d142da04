import type { SeedContext } from './seed-context.js';

export async function seedAvailability(context: SeedContext): Promise<void> {
  await Promise.resolve(context);
}
