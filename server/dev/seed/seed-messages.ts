import type { SeedContext } from './seed-context.js';

export async function seedMessages(context: SeedContext): Promise<void> {
  await Promise.resolve(context);
}
