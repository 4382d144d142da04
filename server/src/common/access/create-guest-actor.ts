import type { Actor } from './member.js';

/** A visitor of the business's website. */
export function createGuestActor(businessId: string, timeZone: string): Actor {
  return { userId: null, businessId, timeZone, permissions: [] };
}
