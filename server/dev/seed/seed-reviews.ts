import type { SeedContext } from './seed-context.js';

export async function seedReviews(context: SeedContext): Promise<void> {
  await Promise.resolve(context);
}
