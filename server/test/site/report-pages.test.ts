import sql from 'sql-template-tag';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createOwnerFixture } from '../support/account-fixtures.js';
import { createPhotoFixture } from '../support/photo-fixtures.js';
import {
  createDraftFixture,
  createPublishedReportFixture,
  putReport,
} from '../support/report-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const SAFARI =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1';

const app = await createTestApp();
const owner = await createOwnerFixture(app);
const homePath = `/guides/${owner.business.slug}`;

function getPage(address: string, headers: Record<string, string> = {}) {
  const { pathname, search } = new URL(address, app.url);
  return supertest(app.url)
    .get(pathname + search)
    .set({ 'User-Agent': SAFARI, ...headers });
}

/** Returns the text of every public list, by name. */
async function loadListings() {
  return {
    feedPage: (await getPage('/').expect(200)).text,
    feedApi: (await owner.api.get('/feed').expect(200)).text,
    homePage: (await getPage(homePath).expect(200)).text,
    reportsPage: (await getPage(`${homePath}/reports`).expect(200)).text,
  };
}

async function findListingNames(report: { id: string }) {
  const listings = Object.entries(await loadListings());
  return listings.filter(([, text]) => text.includes(report.id)).map(([name]) => name);
}

async function getViewCount(report: { id: string }) {
  return (await owner.api.get(`/reports/${report.id}`)).body.views;
}

describe('targets', () => {
  it.each([
    [['feed'], ['feedPage', 'feedApi']],
    [['website'], ['homePage', 'reportsPage']],
    [['social'], []],
    [
      ['feed', 'website', 'social'],
      ['feedPage', 'feedApi', 'homePage', 'reportsPage'],
    ],
  ])('lists a report for %j on %j', async (targets, expectedNames) => {
    const report = await createPublishedReportFixture(owner, {}, targets);

    expect(await findListingNames(report)).toEqual(expectedNames);
  });

  it.each(['feed', 'website', 'social'])('serves the link for the target %s', async (target) => {
    const report = await createPublishedReportFixture(owner, {}, [target]);

    expect((await getPage(`${report.url}?fbclid=abc`)).text).toContain('<h1>Tailing reds</h1>');
  });

  it('lists an unpublished report nowhere', async () => {
    const report = await createPublishedReportFixture(owner);

    await owner.api.post(`/reports/${report.id}/unpublish`);

    expect(await findListingNames(report)).toEqual([]);
  });

  it('keeps another business’s report off the website', async () => {
    const report = await createPublishedReportFixture(await createOwnerFixture(app));

    expect(await findListingNames(report)).toEqual(['feedPage', 'feedApi']);
  });

  it.each(['/', `${homePath}/reports`])('links list %# to its older reports', async (path) => {
    const oldestReport = await createPublishedReportFixture(owner);
    await Promise.all(Array.from({ length: 12 }, () => createPublishedReportFixture(owner)));
    const [, nextAddress = ''] = /rel="next" href="([^"]+)"/.exec((await getPage(path)).text) ?? [];

    const { text } = await getPage(nextAddress);

    expect(text).toContain(oldestReport.id);
  });
});

describe('the report page', () => {
  it('is a 404 for a draft', async () => {
    const draft = await createDraftFixture(owner, { targets: ['feed', 'website'] });

    expect((await getPage(`${homePath}/reports/${draft.id}`)).status).toBe(404);
  });

  it('is a 404 for a draft in the feed API', async () => {
    const draft = await createDraftFixture(owner, { targets: ['feed'] });

    expect((await owner.api.get(`/feed/${draft.id}`)).status).toBe(404);
  });

  it('is a 404 after the report is deleted', async () => {
    const report = await createPublishedReportFixture(owner);

    await owner.api.delete(`/reports/${report.id}`);

    expect((await getPage(report.url)).status).toBe(404);
  });

  it('is a 404 under another business’s slug', async () => {
    const report = await createPublishedReportFixture(await createOwnerFixture(app));

    expect((await getPage(`${homePath}/reports/${report.id}`)).status).toBe(404);
  });

  it('is a 404 for a truncated id', async () => {
    expect((await getPage(`${homePath}/reports/3f2a`)).status).toBe(404);
  });

  it('shows an update at once', async () => {
    const report = await createPublishedReportFixture(owner);

    await putReport(owner, { title: 'Ten reds' }, report.id);

    expect((await getPage(report.url)).text).toContain('<h1>Ten reds</h1>');
  });

  it('uses the first photo for link previews', async () => {
    const [other, cover] = [await createPhotoFixture(owner), await createPhotoFixture(owner)];
    const report = await createPublishedReportFixture(owner, { photoIds: [cover.id, other.id] });

    const { text } = await getPage(report.url);

    expect(text).toContain(`property="og:image" content="${cover.mediumUrl}"`);
  });

  it('contains no script or javascript: link from any field', async () => {
    const markup = '</script><script>alert(1)</script>';
    const report = await createPublishedReportFixture(owner, {
      title: markup,
      conditions: markup,
      species: [markup],
      bodyHtml: `${markup}<a href="javascript:alert(1)">&lt;script>alert(1)</a>`,
    });

    const { text } = await getPage(report.url).expect(200);

    expect(text).not.toMatch(/<script>|javascript:/);
  });
});

it('publishes no coordinate of a report or its photos', async () => {
  const photo = await createPhotoFixture(owner, { lat: 66.62519, lng: -82.18753 });
  const report = await createPublishedReportFixture(owner, {
    lat: 66.71828,
    lng: -82.31415,
    photoIds: [photo.id],
  });

  const texts = [
    ...Object.values(await loadListings()),
    (await getPage(report.url).expect(200)).text,
    (await owner.api.get(`/feed/${report.id}`).expect(200)).text,
  ];

  expect(texts.join()).not.toMatch(/66\.625|82\.187|66\.718|82\.314|"(lat|lng)"/);
});

describe('counts', () => {
  it('counts each of many concurrent views', async () => {
    const report = await createPublishedReportFixture(owner);

    await Promise.all(Array.from({ length: 25 }, () => getPage(report.url)));

    expect(await getViewCount(report)).toBe(25);
  });

  it.each<Record<string, string>>([
    { 'User-Agent': 'Mozilla/5.0 (compatible; Googlebot/2.1)' },
    { 'User-Agent': 'facebookexternalhit/1.1 Facebot Twitterbot/1.0' },
    { 'User-Agent': 'WhatsApp/2.23.20.0' },
    { 'User-Agent': `${SAFARI} SkiffbookPreview` },
    { 'Sec-Fetch-Dest': 'iframe' },
    { 'Sec-Purpose': 'prefetch' },
  ])('counts no view for %o', async (headers) => {
    const report = await createPublishedReportFixture(owner);

    await getPage(report.url, headers).expect(200);

    expect(await getViewCount(report)).toBe(0);
  });

  it('records views and shares on the date in the business time zone', async () => {
    // In the chosen zone, the date differs from the UTC date, and does not change within an hour.
    const timeZone = new Date().getUTCHours() < 10 ? 'Pacific/Pago_Pago' : 'Pacific/Kiritimati';
    const author = await createOwnerFixture(app, { timeZone });
    const report = await createPublishedReportFixture(author);

    await getPage(report.url);
    await getPage(report.url);
    await author.api.post(`/reports/${report.id}/shares`);

    const rows = await app.database.queryRows(sql`
      SELECT date, views, shares FROM report_daily_counts WHERE report_id = ${report.id}`);
    const date = new Date().toLocaleDateString('sv-SE', { timeZone });
    expect(rows).toEqual([{ date, views: 2, shares: 1 }]);
  });
});
