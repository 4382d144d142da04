import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createMemberFixture, generateEmail } from '../support/account-fixtures.js';
import { buildBookingRequest, createBusinessFixture } from '../support/booking-fixtures.js';
import {
  type BookingDriver,
  createLinkBooking,
  createPublicBooking,
  createQuickBooking,
} from '../support/guest-booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

describe('Quick Book', () => {
  it.each([
    [{ paymentChoice: 'none' }, ['Booking confirmed']],
    [{ paymentChoice: 'card_link' }, ['Payment link for your $125 deposit']],
    [{ paymentChoice: 'cash', cashAmount: 12_500 }, ['Booking confirmed', 'Receipt for $125']],
    [{ localStart: '2020-06-10T08:00' }, []],
  ])('with %o emails the guest %j', async (overrides, expectedSubjects) => {
    const booking = await createQuickBooking(app, overrides);

    expect(await booking.listSubjects()).toEqual(expectedSubjects);
  });

  it('sends one email for a replayed request', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const email = generateEmail();
    const request = buildBookingRequest(trip, { guest: { name: 'Dana', email } });

    await Promise.all([owner.api.post('/bookings', request), owner.api.post('/bookings', request)]);
    await app.waitForJobs();

    expect(app.mailSink.listEmails(email)).toHaveLength(1);
  });

  it('emails a payment link that opens the booking page', async () => {
    const booking = await createLinkBooking(app);

    const [email] = await booking.listEmails();

    expect(email?.text).toContain(`Pay the $125 deposit: ${booking.guestPageUrl}`);
  });
});

describe('a confirmation', () => {
  async function createConfirmation() {
    const [email] = await (await createQuickBooking(app)).listEmails();
    return email;
  }

  it('gives the time in the business time zone', async () => {
    expect((await createConfirmation())?.text).toContain(
      'Date: Wed, Jun 10, 2099\nTime: 8:00 AM – 12:00 PM (Eastern Time)',
    );
  });

  it('has a reply address under the business name', async () => {
    expect((await createConfirmation())?.replyTo?.value).toEqual([
      {
        name: 'Pine Island Charters',
        address: expect.stringMatching(/^reply-.+@reply\.skiffbook\.test$/),
      },
    ]);
  });

  it('carries the deposit link of an instant booking', async () => {
    const booking = await createPublicBooking(app, { instantBook: true });

    const [email] = await booking.listEmails();

    expect(email?.text).toContain(`Pay the $125 deposit: ${booking.guestPageUrl}`);
  });
});

describe('a public booking', () => {
  it.each([
    [true, 'Booking confirmed'],
    [false, 'Request received'],
  ])('with instantBook %s sends the guest %j', async (instantBook, expectedSubject) => {
    const booking = await createPublicBooking(app, { instantBook });

    expect(await booking.listSubjects()).toEqual([expectedSubject]);
  });

  it.each([
    [true, 'New booking'],
    [false, 'New request'],
  ])('with instantBook %s sends the guide %j', async (instantBook, expectedSubject) => {
    const booking = await createPublicBooking(app, { instantBook });

    expect(await booking.listSubjects(booking.owner.email)).toEqual([expectedSubject]);
  });

  it("leads from a declined request to the guide's trips", async () => {
    const { owner, guestEmail, postAction } = await createPublicBooking(app);

    await postAction('cancel');

    const { text } = await app.mailSink.waitForEmail(guestEmail, /^Request declined/);
    expect(text).toContain(`See open dates: ${owner.business.websiteUrl}#trips`);
  });

  it.each([
    ['confirm', 'Booking confirmed'],
    ['cancel', 'Request declined'],
  ])('emails the guest after %s', async (action, expectedSubject) => {
    const booking = await createPublicBooking(app);

    await booking.postAction(action);

    expect(await booking.listSubjects()).toContain(expectedSubject);
  });
});

describe('a change by the owner', () => {
  async function createAssignedBooking() {
    const booking = await createQuickBooking(app);
    const guide = await createMemberFixture(app, booking.owner, 'guide');
    await booking.updateBooking({ assignedUserId: guide.userId });
    await app.waitForJobs();
    return { booking, guide };
  }

  describe.each([
    [
      'Booking rescheduled',
      (booking: BookingDriver) => booking.updateBooking({ localStart: '2099-06-11T13:00' }),
    ],
    ['Booking canceled', (booking: BookingDriver) => booking.postAction('cancel')],
  ])('with the subject %j', (expectedSubject, changeBooking) => {
    it('is reported to the guest', async () => {
      const booking = await createQuickBooking(app);

      await changeBooking(booking);

      expect(await booking.listSubjects()).toContain(expectedSubject);
    });

    it('is reported to the guide', async () => {
      const { booking, guide } = await createAssignedBooking();

      await changeBooking(booking);

      expect(await booking.listSubjects(guide.email)).toContain(expectedSubject);
    });
  });

  it('is not reported to the owner', async () => {
    const booking = await createQuickBooking(app);

    await booking.postAction('cancel');

    expect(await booking.listSubjects(booking.owner.email)).toEqual([]);
  });

  it('is not reported if it only edits notes', async () => {
    const booking = await createQuickBooking(app);

    await booking.updateBooking({ notes: 'Left-handed reel' });

    expect(await booking.listSubjects()).toEqual(['Booking confirmed']);
  });

  it('keeps a line break in a stored name out of the mail headers', async () => {
    const { booking, guide } = await createAssignedBooking();
    const name = 'Dana\r\nBcc: other@example.com';
    // The API removes line breaks from names, so only a direct write can store one.
    await app.database.executeStatement(sql`
      WITH booking AS (UPDATE bookings SET contact_name = ${name} WHERE id = ${booking.id})
      UPDATE businesses SET name = ${name} WHERE id = ${booking.owner.business.id}`);

    await booking.postAction('cancel');

    expect(await app.mailSink.waitForEmail(guide.email, /^Booking canceled/)).toMatchObject({
      subject:
        'Booking canceled: Dana Bcc: other@example.com, Half-Day Inshore on Wed, Jun 10, 2099',
      from: {
        value: [{ name: 'Dana Bcc: other@example.com', address: 'bookings@skiffbook.test' }],
      },
    });
  });
});

describe('an SMTP outage', () => {
  async function createBookingDuringOutage() {
    const email = generateEmail();
    app.mailSink.rejectRecipient(email, 421);
    const booking = await createQuickBooking(app, { guest: { name: 'Dana', email } });
    await app.waitForJobs();
    return booking;
  }

  async function endOutage(recipient: string) {
    await app.waitForJobs();
    app.mailSink.acceptRecipient(recipient);
    await app.database.executeStatement(sql`
      SELECT FROM graphile_worker.reschedule_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL), run_at => now())`);
  }

  it('delays the confirmation of a booking made during it', async () => {
    const booking = await createBookingDuringOutage();

    await endOutage(booking.guestEmail);

    expect(await booking.listSubjects()).toEqual(['Booking confirmed']);
  });

  it('drops the confirmation of a booking cancelled during it', async () => {
    const booking = await createBookingDuringOutage();
    await booking.postAction('cancel').expect(200);

    await endOutage(booking.guestEmail);

    expect(await booking.listSubjects()).toEqual(['Booking canceled']);
  });
});
