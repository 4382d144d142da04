import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { formatDate } from '../../src/common/format/format-time.js';
import { createOwnerFixture } from '../support/account-fixtures.js';
import { OPEN_DATE, putOverride } from '../support/availability-fixtures.js';
import { createBusinessFixture, createTripFixture } from '../support/booking-fixtures.js';
import { createWebsiteFixture, getPage, listMatches } from '../support/site-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp({ environment: { PUBLIC_URL: 'http://skiffbook.test' } });

const CARD_TITLE_PATTERN = /class="card-link" href="\/guides\/[^/"]+(?:\/trips\/[^"]+)?">([^<]+)/g;

async function getStructuredData(path: string) {
  const { text } = await getPage(app, path).expect(200);
  const [json = ''] = listMatches(text, /<script type="application\/ld\+json">(.*?)<\/script>/g);
  return JSON.parse(json);
}

describe("a guide's home page", () => {
  it('has a headline before anything is edited', async () => {
    const { business } = await createOwnerFixture(app);

    const { text } = await getPage(app, `/guides/${business.slug}`);

    expect(text).toContain('<h1>Go fishing with Pine Island Charters</h1>');
  });

  it('lists only active trips', async () => {
    const { owner, homePath } = await createWebsiteFixture(app);
    await createTripFixture(owner, { title: 'Winter Sheepshead', active: false });

    const { text } = await getPage(app, homePath);

    expect(listMatches(text, CARD_TITLE_PATTERN)).toEqual(['Half-Day Inshore']);
  });

  it("shows a trip's next open date", async () => {
    const { owner, homePath } = await createWebsiteFixture(app, { rules: [] });
    await putOverride(owner, { windows: [{ start: '06:00', end: '12:00' }] }).expect(200);

    const { text } = await getPage(app, homePath);

    expect(text).toContain(`Next open ${formatDate(OPEN_DATE)}<`);
  });

  it.each([
    ['(239) 555-0117 ext. 2', '2395550117'],
    ['+44 (0)20 7946 0018', '+442079460018'],
  ])('dials the phone number %s as %s', async (phone, expectedNumber) => {
    const { owner, homePath } = await createWebsiteFixture(app);
    await app.database.executeStatement(sql`
      UPDATE businesses SET contact_phone = ${phone} WHERE id = ${owner.business.id}`);

    expect((await getPage(app, homePath)).text).toContain(`href="tel:${expectedNumber}"`);
  });

  it('ignores the case of the slug', async () => {
    await createOwnerFixture(app, { slug: 'boca-grande' });

    expect((await getPage(app, '/guides/Boca-Grande')).status).toBe(200);
  });

  it('has an absolute raster image for link previews', async () => {
    const { homePath } = await createWebsiteFixture(app);

    const { text } = await getPage(app, homePath);

    expect(listMatches(text, /property="og:image" content="([^"]+)"/g)).toEqual([
      'http://skiffbook.test/assets/art/sunrise.jpg',
    ]);
  });

  it('keeps markup in a name inside the structured data', async () => {
    const { business } = await createOwnerFixture(app, { name: 'Hook </script> & Line' });

    expect(await getStructuredData(`/guides/${business.slug}`)).toMatchObject({
      '@type': 'LocalBusiness',
      name: 'Hook </script> & Line',
    });
  });
});

describe('a trip page', () => {
  it('has its price in major units in the structured data', async () => {
    const { tripPath } = await createWebsiteFixture(app);

    expect((await getStructuredData(tripPath)).offers).toMatchObject({
      price: 400,
      priceCurrency: 'USD',
    });
  });

  it('omits the meeting point and instructions', async () => {
    const { owner, homePath } = await createWebsiteFixture(app);
    const trip = await createTripFixture(owner, {
      meetingPoint: 'Private dock',
      guestInstructions: 'Gate code',
    });

    const { text } = await getPage(app, `${homePath}/trips/${trip.id}`).expect(200);

    expect(text).not.toMatch(/Private dock|Gate code/);
  });

  it('is a 404 for an inactive trip', async () => {
    const { owner, homePath } = await createWebsiteFixture(app);
    const trip = await createTripFixture(owner, { active: false });

    expect((await getPage(app, `${homePath}/trips/${trip.id}`)).status).toBe(404);
  });

  it("links the 404 page of an inactive trip to the guide's website", async () => {
    const { owner, homePath } = await createWebsiteFixture(app);
    const trip = await createTripFixture(owner, { active: false });

    const { text } = await getPage(app, `${homePath}/trips/${trip.id}`);

    expect(text).toContain(`<a class="button" href="${homePath}">`);
  });

  it('is a 404 for a truncated id', async () => {
    const { tripPath } = await createWebsiteFixture(app);

    expect((await getPage(app, tripPath.slice(0, -1))).status).toBe(404);
  });

  it("is a 404 under another guide's slug", async () => {
    const { homePath } = await createWebsiteFixture(app);
    const { trip } = await createBusinessFixture(app);

    expect((await getPage(app, `${homePath}/trips/${trip.id}`)).status).toBe(404);
  });
});

describe('the directory', async () => {
  const owner = await createOwnerFixture(app, {
    name: 'O’Brien Drift Boats',
    homeWaters: 'Río Limay, Argentina',
  });
  await createTripFixture(owner, { title: 'Canyon Float', species: ['Steelhead'] });

  it.each(["o'brien", '  RIO limay ', 'Argentina, steelhead', 'canyon'])(
    'finds a guide by "%s"',
    async (search) => {
      const { text } = await getPage(app, '/').query({ q: search });

      expect(listMatches(text, CARD_TITLE_PATTERN)).toEqual(['O’Brien Drift Boats']);
    },
  );

  it.each(['walleye', '%', '\\'])('has no match for "%s"', async (search) => {
    expect((await getPage(app, '/').query({ q: search })).text).toContain('No guides match');
  });

  it('omits a guide without an active trip', async () => {
    await createOwnerFixture(app, { name: 'Kodiak Halibut' });

    expect((await getPage(app, '/?q=kodiak')).text).toContain('No guides match');
  });

  it('continues a search on the next page after 12 guides', async () => {
    for (const letter of 'abcdefghijklm') {
      await createBusinessFixture(app, { name: `Yukon ${letter}`, slug: `yukon-${letter}` });
    }
    const [nextPath = ''] = listMatches(
      (await getPage(app, '/?q=yukon')).text,
      /rel="next" href="([^#]+)/g,
    );

    const { text } = await getPage(app, nextPath.replace('&amp;', '&'));

    expect(listMatches(text, CARD_TITLE_PATTERN)).toEqual(['Yukon m']);
  });
});

describe('every page', () => {
  it('is sent compressed', async () => {
    expect((await getPage(app, '/')).headers['content-encoding']).toBe('gzip');
  });

  it('is not upgraded to HTTPS when PUBLIC_URL is plain HTTP', async () => {
    const { headers } = await getPage(app, '/');

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it('loads its fonts from this server', async () => {
    const { text } = await getPage(app, '/assets/site.css');
    const [fontPath] = listMatches(text, /url\(\.(\/files\/[^)]+\.woff2)\)/g);

    expect((await getPage(app, `/assets${fontPath}`)).type).toBe('font/woff2');
  });
});

it.each(['/unknown', '/guides/unknown', '/assets/art/unknown.svg'])(
  'renders the 404 page for %s',
  async (path) => {
    expect((await getPage(app, path).expect(404)).text).toContain('<h1>Page not found</h1>');
  },
);

it.each(['/guides/%E0%A4', '/guides/%00', '/?cursor=x'])(
  'renders the 400 page for %s',
  async (path) => {
    expect((await getPage(app, path).expect(400)).text).toContain('We couldn’t read that request');
  },
);
