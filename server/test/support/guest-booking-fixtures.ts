import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { PaymentDto } from '../../src/payments/dto/payment.dto.js';
import { generateEmail, type MemberFixture } from './account-fixtures.js';
import { createOpenBusinessFixture, OPEN_DATE } from './availability-fixtures.js';
import { createBookingFixture, createBusinessFixture, getBooking } from './booking-fixtures.js';
import type { TestApp } from './test-app.js';

export type BookingDriver = Awaited<ReturnType<typeof createBookingDriver>>;

/** Acts on one booking as its business's owner and as its guest. */
async function createBookingDriver(app: TestApp, owner: MemberFixture, id: string) {
  const { guestEmail, guestPageUrl, tripId } = await getBooking(owner, id);
  const path = `/bookings/${id}`;
  const page = supertest(app.url + new URL(guestPageUrl).pathname);
  const getDetail = () => getBooking(owner, id);
  const listPayments = async (): Promise<PaymentDto[]> => (await getDetail()).payments;
  const listEmails = async (recipient: string = guestEmail) => {
    await app.waitForJobs();
    return app.mailSink.listEmails(recipient);
  };
  return {
    id,
    tripId,
    owner,
    guestEmail,
    guestPageUrl,
    page,
    getDetail,
    listPayments,
    listEmails,
    /** Such as `['expired 12500', 'open 12500']`. */
    listPaymentStates: async () =>
      (await listPayments()).map(({ status, amount }) => `${status} ${amount}`),
    /** The part of each subject before its colon, sorted: jobs run concurrently. */
    listSubjects: async (recipient?: string) =>
      (await listEmails(recipient)).map((email) => email.subject?.split(':')[0]).sort(),
    getPageHtml: async (query = '') => (await page.get(query).expect(200)).text,
    postAction: (action: string, body?: object) => owner.api.post(`${path}/${action}`, body),
    updateBooking: (changes: object) => owner.api.patch(path, changes).expect(200),
    recordCash: (amount: number) =>
      owner.api.post(`${path}/payments`, { id: randomUUID(), method: 'cash', amount }),
  };
}

/** A confirmed Quick Book for a guest with an email: a total of 50,000 and a deposit of 12,500. */
export async function createQuickBooking(
  app: TestApp,
  overrides: object = {},
  businessOverrides: object = {},
) {
  const { owner, trip } = await createBusinessFixture(app, businessOverrides);
  const guest = { name: 'Dana Whitfield', email: generateEmail() };
  const { id } = await createBookingFixture(owner, trip, { partySize: 4, guest, ...overrides });
  return createBookingDriver(app, owner, id);
}

/** The same booking, pending, with an open link for its deposit. */
export function createLinkBooking(app: TestApp, businessOverrides: object = {}) {
  return createQuickBooking(app, { paymentChoice: 'card_link' }, businessOverrides);
}

/** The same party, booked on the website. `storedGuest` first saves a Guest with the same email. */
export async function createPublicBooking(
  app: TestApp,
  { instantBook = false, storedGuest }: { instantBook?: boolean; storedGuest?: object } = {},
) {
  const { owner, trip } = await createOpenBusinessFixture(app, { instantBook });
  const email = generateEmail();
  if (storedGuest) await createBookingFixture(owner, trip, { guest: { ...storedGuest, email } });
  await app.anonymousApi
    .post('/public/bookings', {
      idempotencyKey: randomUUID(),
      tripId: trip.id,
      localStart: `${OPEN_DATE}T08:00`,
      partySize: 4,
      guest: { name: 'Dana Whitfield', email },
    })
    .expect(201);
  const { body } = await owner.api.get('/bookings', { status: 'upcoming' });
  return createBookingDriver(app, owner, body.items[0].id);
}
