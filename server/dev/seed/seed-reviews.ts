import sql from 'sql-template-tag';
import type { SeedContext } from './seed-context.js';

interface ReviewPlan {
  rating: number;
  text: string;
  reply?: string;
}

/** Newest first. */
const WRITTEN_REVIEWS: ReviewPlan[] = [
  {
    rating: 5,
    text: 'Sam put our kids on fish all day and never stopped smiling. Already planning next year.',
  },
  {
    rating: 4,
    text: 'Windy, but we still found fish.',
    reply: 'Thanks for toughing it out. Come back in May for tarpon.',
  },
  {
    rating: 5,
    text: 'Spotless boat, good tackle, and a captain who explains why the fish are where they are. I learned more in one trip than in a year on my own.',
  },
  {
    rating: 5,
    text: 'Booked the night before and had a confirmation in a minute. My dad caught the biggest fish of his life.',
    reply: 'He earned that one. Tell him the photo is up in the bait shop.',
  },
  {
    rating: 5,
    text: 'Patient with two complete beginners. We saw dolphins and a manatee between bites.',
  },
  {
    rating: 5,
    text: 'Third trip with this crew, and the best so far. They move until they find fish.',
  },
  { rating: 5, text: 'Everything was rigged and ready when we reached the ramp. No time wasted.' },
  {
    rating: 4,
    text: 'Slow first hour, then nonstop once the tide turned. Parking at the marina is tight, so come early.',
    reply: 'Good tip. There is an overflow lot across the road too.',
  },
  { rating: 5, text: 'A birthday present for my wife, who outfished all of us.' },
  {
    rating: 3,
    text: 'Friendly guide, but the cold front shut the bite down and we landed only two.',
    reply: 'That was a hard day. Call me before your next visit and we will pick a better tide.',
  },
  {
    rating: 5,
    text: 'They watched the forecast and moved us up a day. Flat calm and fish everywhere.',
  },
  {
    rating: 5,
    text: 'Careful with every fish we released, which matters to us. We will be back.',
    reply: 'It matters to us too. See you next season.',
  },
];

/** Older guests left a rating without text. */
function planReview(index: number): ReviewPlan {
  return (
    WRITTEN_REVIEWS[index] ?? { rating: index % 7 === 0 || index % 11 === 0 ? 4 : 5, text: '' }
  );
}

/** Reviews every third completed booking, on the evening of its trip. */
export async function seedReviews({ database, owner }: SeedContext): Promise<void> {
  const bookings = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM bookings WHERE business_id = ${owner.businessId} AND status = 'completed'
    ORDER BY start_at DESC`);
  const reviewedBookings = bookings.filter((_, index) => index % 3 === 1);
  for (const [index, booking] of reviewedBookings.entries()) {
    const { rating, text, reply = null } = planReview(index);
    await database.executeStatement(sql`
      INSERT INTO reviews (business_id, booking_id, rating, text, reply, author_name, created_at)
      SELECT booking.business_id, booking.id, ${rating}, ${text}, ${reply}, guest.name,
        least(booking.end_at + interval '3 hours', now())
      FROM bookings booking JOIN guests guest ON guest.id = booking.guest_id
      WHERE booking.id = ${booking.id}`);
  }
}
