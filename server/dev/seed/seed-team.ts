import type { SeedContext } from './seed-context.js';

export async function seedTeam(context: SeedContext): Promise<void> {
  await Promise.resolve(context);
}
