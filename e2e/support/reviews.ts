import type { Account } from './api';
import { createCompletedBookingFixture } from './website';

/** A four-star review. */
export async function createReviewFixture(
  owner: Account,
  trip: { id: string },
  authorName = 'Dana W.',
) {
  const { guestPageUrl } = await createCompletedBookingFixture(owner, trip);
  const body = new URLSearchParams({ rating: '4', text: 'Windy but fun.', authorName });
  await fetch(`${guestPageUrl}/review`, { method: 'POST', body });
}
