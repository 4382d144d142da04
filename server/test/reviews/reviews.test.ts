import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  createMemberFixture,
  createOwnerFixture,
  generateEmail,
  type MemberFixture,
} from '../support/account-fixtures.js';
import {
  createBookingFixture,
  createBusinessFixture,
  getBooking,
} from '../support/booking-fixtures.js';
import { MIDDAY_ZONE } from '../support/relative-dates.js';
import { getPage, postForm } from '../support/site-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

const REVIEW_FIELDS = { rating: '5', text: 'Great day.', authorName: 'Dana W.' };

async function createPastBookingFixture(action: 'complete' | 'no-show' = 'complete') {
  const { owner, trip } = await createBusinessFixture(app);
  const guest = { name: 'Dana Whitfield', email: generateEmail() };
  const { id } = await createBookingFixture(owner, trip, {
    localStart: '2020-06-10T08:00',
    guest,
  });
  await owner.api.post(`/bookings/${id}/${action}`).expect(200);
  const booking = await getBooking(owner, id);
  const pagePath = new URL(booking.guestPageUrl).pathname;
  return { owner, booking, guest, pagePath, formPath: `${pagePath}/review` };
}

async function listReviews(member: MemberFixture, query: object = {}) {
  return (await member.api.get('/reviews', query).expect(200)).body.items;
}

async function createReviewFixture() {
  const fixture = await createPastBookingFixture();
  await postForm(app, fixture.formPath, REVIEW_FIELDS).expect(303);
  const [review] = await listReviews(fixture.owner);
  return { ...fixture, replyPath: `/reviews/${review.id}/reply` };
}

/** Each `offset` is an interval from the start of the current month in the business time zone. */
async function createRatingsFixture(ratings: [rating: number, offset: string][]) {
  const owner = await createOwnerFixture(app, { timeZone: MIDDAY_ZONE.id });
  for (const [rating, offset] of ratings) {
    await app.database.executeStatement(sql`
      INSERT INTO reviews (business_id, rating, text, author_name, created_at)
      VALUES (${owner.business.id}, ${rating}, '', 'Guest',
        (date_trunc('month', now() AT TIME ZONE ${MIDDAY_ZONE.id}) + ${offset}::interval)
          AT TIME ZONE ${MIDDAY_ZONE.id})`);
  }
  return owner;
}

async function getSummary(member: MemberFixture) {
  return (await member.api.get('/reviews/summary').expect(200)).body;
}

describe('the invitation', () => {
  it('links to the review form when a booking is completed', async () => {
    const { booking, guest } = await createPastBookingFixture();

    const email = await app.mailSink.waitForEmail(guest.email, /^How was your trip/);

    expect(email.text).toContain(`Write a review: ${booking.guestPageUrl}#review`);
  });

  it('is not repeated by a later payment', async () => {
    const { owner, booking, guest } = await createPastBookingFixture();
    const payment = { id: crypto.randomUUID(), method: 'cash', amount: 40_000 };

    await owner.api.post(`/bookings/${booking.id}/payments`, payment).expect(201);

    await app.waitForJobs();
    expect(app.mailSink.listEmails(guest.email, /^How was your trip/)).toHaveLength(1);
  });

  it('is not sent for a no-show', async () => {
    const { guest } = await createPastBookingFixture('no-show');

    await app.waitForJobs();

    expect(app.mailSink.listEmails(guest.email, /^How was your trip/)).toEqual([]);
  });
});

describe('the review form', () => {
  it('suggests the first name and last initial', async () => {
    const { pagePath } = await createPastBookingFixture();

    expect((await getPage(app, pagePath)).text).toContain('value="Dana W."');
  });

  it('stores a review of its booking', async () => {
    const { owner, booking } = await createReviewFixture();

    expect(await listReviews(owner)).toMatchObject([
      {
        bookingId: booking.id,
        tripTitle: 'Half-Day Inshore',
        rating: 5,
        text: 'Great day.',
        authorName: 'Dana W.',
        reply: null,
      },
    ]);
  });

  it('ignores a second review', async () => {
    const { owner, formPath } = await createReviewFixture();

    await postForm(app, formPath, { ...REVIEW_FIELDS, rating: '1' }).expect(303);

    expect(await listReviews(owner)).toMatchObject([{ rating: 5 }]);
  });

  it('returns 409 for a booking that is not completed', async () => {
    const { formPath } = await createPastBookingFixture('no-show');

    expect((await postForm(app, formPath, REVIEW_FIELDS)).status).toBe(409);
  });

  it.each([undefined, '0', '6', '4.5'])('keeps the text when rating is %s', async (rating) => {
    const { formPath } = await createPastBookingFixture();

    const { text } = await postForm(app, formPath, { ...REVIEW_FIELDS, rating }).expect(400);

    expect(text).toMatch(/Choose from one to five stars\..*Great day\.<\/textarea>/);
  });
});

describe('the summary', () => {
  it('has the average and the count per star', async () => {
    const owner = await createRatingsFixture([
      [5, '0'],
      [5, '-1 year'],
      [3, '-1 day'],
    ]);

    expect(await getSummary(owner)).toMatchObject({
      averageRating: 4.3,
      reviewCount: 3,
      ratingCounts: [
        { rating: 5, reviewCount: 2 },
        { rating: 4, reviewCount: 0 },
        { rating: 3, reviewCount: 1 },
        { rating: 2, reviewCount: 0 },
        { rating: 1, reviewCount: 0 },
      ],
    });
  });

  it('splits the trend at midnight in the business time zone', async () => {
    const owner = await createRatingsFixture([
      [5, '0'],
      [4, '-1 second'],
      [2, '-5 months'],
      [1, '-5 months -1 second'],
    ]);

    const { trend } = await getSummary(owner);

    expect(trend).toMatchObject(
      [2, null, null, null, 4, 5].map((averageRating) => ({ averageRating })),
    );
  });

  it('has no average without reviews', async () => {
    expect(await getSummary(await createOwnerFixture(app))).toMatchObject({
      averageRating: null,
      reviewCount: 0,
    });
  });

  it('counts a recent review as new', async () => {
    const { owner } = await createReviewFixture();

    expect((await getSummary(owner)).newReviewCount).toBe(1);
  });

  it('does not count a review with a reply as new', async () => {
    const { owner, replyPath } = await createReviewFixture();

    await owner.api.put(replyPath, { reply: 'Thanks!' });

    expect((await getSummary(owner)).newReviewCount).toBe(0);
  });
});

describe('the list', () => {
  it('filters by rating', async () => {
    const owner = await createRatingsFixture([
      [5, '0'],
      [3, '-1 day'],
    ]);

    expect(await listReviews(owner, { rating: 3 })).toMatchObject([{ rating: 3 }]);
  });

  it('continues with older reviews after the cursor', async () => {
    const owner = await createRatingsFixture([
      [3, '-2 days'],
      [5, '0'],
      [4, '-1 day'],
    ]);
    const { body } = await owner.api.get('/reviews', { limit: 1 });

    expect(await listReviews(owner, { cursor: body.nextCursor })).toMatchObject([
      { rating: 4 },
      { rating: 3 },
    ]);
  });

  it('hides the bookingId of an unassigned booking from a mate', async () => {
    const { owner } = await createReviewFixture();
    const mate = await createMemberFixture(app, owner, 'mate');

    expect(await listReviews(mate)).toMatchObject([{ bookingId: null }]);
  });

  it('is empty when a mate filters by an unassigned bookingId', async () => {
    const { owner, booking } = await createReviewFixture();
    const mate = await createMemberFixture(app, owner, 'mate');

    expect(await listReviews(mate, { bookingId: booking.id })).toEqual([]);
  });
});

describe('a reply', () => {
  it.each(['', '/reviews'])(
    'shows with its review and the rating on the page "%s"',
    async (subpath) => {
      const { owner, replyPath } = await createReviewFixture();
      await owner.api.put(replyPath, { reply: 'Thanks, <Dana>!' }).expect(200);

      const { text } = await getPage(app, `/guides/${owner.business.slug}${subpath}`);

      expect(text).toMatch(/>5\.0.*Great day\..*Thanks, &lt;Dana>!/);
    },
  );

  it('can be deleted', async () => {
    const { owner, replyPath } = await createReviewFixture();
    await owner.api.put(replyPath, { reply: 'Thanks!' }).expect(200);

    expect((await owner.api.delete(replyPath)).body).toMatchObject({
      text: 'Great day.',
      reply: null,
    });
  });

  it('cannot change the rating', async () => {
    const { owner, replyPath } = await createReviewFixture();

    expect((await owner.api.put(replyPath, { reply: 'Thanks!', rating: 1 })).status).toBe(400);
  });

  it.each([
    { canEditWebsite: false, expectedStatus: 403 },
    { canEditWebsite: true, expectedStatus: 200 },
  ])(
    'returns $expectedStatus for a guide with canEditWebsite $canEditWebsite',
    async ({ canEditWebsite, expectedStatus }) => {
      const { owner, replyPath } = await createReviewFixture();
      const guide = await createMemberFixture(app, owner, 'guide', { canEditWebsite });

      expect((await guide.api.put(replyPath, { reply: 'Thanks!' })).status).toBe(expectedStatus);
    },
  );

  it("is not written to another business's review", async () => {
    const { owner, replyPath } = await createReviewFixture();
    const otherOwner = await createOwnerFixture(app);

    await otherOwner.api.put(replyPath, { reply: 'Thanks!' }).expect(404);

    expect(await listReviews(owner)).toMatchObject([{ reply: null }]);
  });
});
