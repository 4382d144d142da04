import type { SeedContext } from './seed-context.js';

export async function seedReports(context: SeedContext): Promise<void> {
  await Promise.resolve(context);
}
