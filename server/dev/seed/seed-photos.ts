import type { SeedContext } from './seed-context.js';

export async function seedPhotos(context: SeedContext): Promise<void> {
  await Promise.resolve(context);
}
