import type { SeedContext } from './seed-context.js';

export async function seedCalendarSources(context: SeedContext): Promise<void> {
  await Promise.resolve(context);
}
