import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildDailyRules, OPEN_DATE } from '../support/availability-fixtures.js';
import { getRelativeDate } from '../support/relative-dates.js';
import {
  createWebsiteFixture,
  getPage,
  listBookings,
  listMatches,
  postForm,
  postPublicBooking,
} from '../support/site-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

const TIME_CHOICE_PATTERN = /type="radio" name="localStart" value="([^"]+)"/g;

function buildFormFields(overrides: object = {}) {
  return {
    idempotencyKey: randomUUID(),
    localStart: `${OPEN_DATE}T08:00`,
    partySize: '3',
    name: 'Dana Whitfield',
    email: 'dana@example.com',
    phone: '',
    notes: '',
    ...overrides,
  };
}

describe('the calendar', () => {
  it('offers the times of the requested date', async () => {
    const { tripPath } = await createWebsiteFixture(app, {
      rules: buildDailyRules('07:00', '12:00'),
    });

    const { text } = await getPage(app, `${tripPath}?date=${OPEN_DATE}`);

    expect(listMatches(text, TIME_CHOICE_PATTERN)).toEqual([
      `${OPEN_DATE}T07:00`,
      `${OPEN_DATE}T08:00`,
    ]);
  });

  it('starts at the first open date after a closed season', async () => {
    const { owner, tripPath } = await createWebsiteFixture(app);
    const season = { startDate: getRelativeDate(0), endDate: getRelativeDate(119), windows: [] };
    await owner.api.put(`/availability/overrides/${randomUUID()}`, season).expect(200);

    const { text } = await getPage(app, tripPath);

    expect(listMatches(text, TIME_CHOICE_PATTERN)[0]).toBe(`${getRelativeDate(120)}T06:00`);
  });

  it('says so when the business has no hours', async () => {
    const { tripPath } = await createWebsiteFixture(app, { rules: [] });

    expect((await getPage(app, tripPath)).text).toContain('No open dates right now');
  });

  it.each(['month=9999-12', 'month=0000-01', 'date=2027-02-31', 'date=a&date=b', 'fbclid=x'])(
    'renders for the query %s',
    async (query) => {
      const { tripPath } = await createWebsiteFixture(app);

      expect((await getPage(app, `${tripPath}?${query}`)).text).toContain(
        'aria-label="Open dates"',
      );
    },
  );
});

describe('the form', () => {
  it('has the total of every party size', async () => {
    const { formPath } = await createWebsiteFixture(app);

    const { text } = await getPage(app, `${formPath}?localStart=${OPEN_DATE}T08:00`);

    expect(listMatches(text, /class="figure">([^<]+)/g)).toEqual(['$400', '$400', '$450', '$500']);
  });

  it('has no submit button when no time is open', async () => {
    const { formPath } = await createWebsiteFixture(app, { rules: [] });

    const { text } = await getPage(app, `${formPath}?localStart=${OPEN_DATE}T08:00`);

    expect(text).toContain('No other time is open near it.');
    expect(text).not.toContain('<button');
  });

  it.each(['', 'tomorrow', '2027-02-31T08:00', '2001-01-01T08:00'])(
    'offers other times when localStart is "%s"',
    async (localStart) => {
      const { formPath } = await createWebsiteFixture(app);

      const { text } = await getPage(app, `${formPath}?localStart=${localStart}`);

      expect(listMatches(text, TIME_CHOICE_PATTERN)).toHaveLength(6);
    },
  );
});

describe('a submission', () => {
  it('redirects to the private booking page', async () => {
    const { formPath } = await createWebsiteFixture(app);

    const response = await postForm(app, formPath, buildFormFields()).expect(303);

    expect(response.headers.location).toMatch(/^\/bookings\/[\w-]{43}$/);
  });

  it('normalizes input as people type it', async () => {
    const { owner, formPath } = await createWebsiteFixture(app);
    const fields = {
      name: ' Dana  Whitfield ',
      email: 'Dana@Example.com ',
      notes: 'Two kids\r\nNo rods',
    };

    await postForm(app, formPath, buildFormFields(fields));

    expect(await listBookings(owner)).toMatchObject([
      {
        guestName: 'Dana Whitfield',
        guestEmail: 'dana@example.com',
        guestPhone: null,
        notes: 'Two kids\nNo rods',
      },
    ]);
  });

  it('leads to the same booking when it is sent twice', async () => {
    const { formPath } = await createWebsiteFixture(app);
    const fields = buildFormFields();
    const firstResponse = await postForm(app, formPath, fields).expect(303);

    const secondResponse = await postForm(app, formPath, fields);

    expect(secondResponse.headers.location).toBe(firstResponse.headers.location);
  });

  it.each([
    [{ name: ' ' }, 'Enter your name.'],
    [{ name: 'x'.repeat(101) }, 'Use at most 100 characters in your name.'],
    [{ email: '' }, 'Enter an email like name@example.com.'],
    [{ email: 'dana@example' }, 'Enter an email like name@example.com.'],
    [{ partySize: '5' }, 'Choose a party of up to 4 guests.'],
    [{ partySize: 'two' }, 'Choose a party of up to 4 guests.'],
  ])('with %j shows "%s" under the field', async (overrides, expectedMessage) => {
    const { formPath } = await createWebsiteFixture(app);

    const { text } = await postForm(app, formPath, buildFormFields(overrides)).expect(400);

    expect(listMatches(text, /class="field-error">([^<]+)/g)).toEqual([expectedMessage]);
  });

  it('keeps the typed values after an error', async () => {
    const { formPath } = await createWebsiteFixture(app);

    const { text } = await postForm(
      app,
      formPath,
      buildFormFields({ email: 'dana"', notes: '</textarea>' }),
    );

    expect(text).toContain('name="partySize" value="3" checked');
    expect(text).toContain('value="dana&quot;"');
    expect(text).toContain('&lt;/textarea></textarea>');
  });

  it('offers the nearest open times when another guest took the slot', async () => {
    const { trip, formPath } = await createWebsiteFixture(app, {
      rules: buildDailyRules('08:00', '12:00'),
    });
    await postPublicBooking(app, trip).expect(201);

    const { text } = await postForm(app, formPath, buildFormFields()).expect(409);

    const expectedTimes = [7, 8, 9, 11, 12, 13].map(
      (dayOffset) => `${getRelativeDate(dayOffset)}T08:00`,
    );
    expect(listMatches(text, TIME_CHOICE_PATTERN)).toEqual(expectedTimes);
  });

  it('gets a new idempotencyKey when its key already booked another time', async () => {
    const { formPath } = await createWebsiteFixture(app);
    const fields = buildFormFields();
    await postForm(app, formPath, fields).expect(303);

    const { text } = await postForm(app, formPath, {
      ...fields,
      localStart: `${OPEN_DATE}T13:00`,
    }).expect(422);

    expect(text).toContain('You already booked another time with this form.');
    expect(text).not.toContain(fields.idempotencyKey);
  });
});
