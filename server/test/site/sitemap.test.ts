import { expect, it } from 'vitest';
import { createOwnerFixture } from '../support/account-fixtures.js';
import { createTripFixture } from '../support/booking-fixtures.js';
import { createPublishedReportFixture } from '../support/report-fixtures.js';
import { createWebsiteFixture, getPage, listMatches } from '../support/site-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp({ environment: { PUBLIC_URL: 'http://skiffbook.test' } });

async function listPaths(sitemapPath: string) {
  const { text } = await getPage(app, sitemapPath).buffer().expect(200);
  return listMatches(text, /<loc>http:\/\/skiffbook\.test([^<]+)/g);
}

it('names the sitemap index in robots.txt', async () => {
  const { text } = await getPage(app, '/robots.txt');

  expect(text).toContain('Sitemap: http://skiffbook.test/sitemap.xml');
});

it("lists a guide's sitemap in the index", async () => {
  await createOwnerFixture(app, { slug: 'boca-grande' });

  expect(await listPaths('/sitemap.xml')).toContain('/sitemap-boca-grande.xml');
});

it("lists only the guide's own home page and active trips", async () => {
  const { owner, homePath, tripPath } = await createWebsiteFixture(app);
  await createTripFixture(owner, { active: false });
  await createPublishedReportFixture(await createOwnerFixture(app));

  expect(await listPaths(`/sitemap-${owner.business.slug}.xml`)).toEqual([homePath, tripPath]);
});

it.each([
  ['feed', true],
  ['website', true],
  ['social', false],
])('for the target %s, lists the report: %s', async (target, isExpected) => {
  const owner = await createOwnerFixture(app);
  const report = await createPublishedReportFixture(owner, {}, [target]);

  const paths = await listPaths(`/sitemap-${owner.business.slug}.xml`);

  expect(paths.includes(new URL(report.url).pathname)).toBe(isExpected);
});

it('returns 404 for the sitemap of an unknown slug', async () => {
  expect((await getPage(app, '/sitemap-unknown.xml')).status).toBe(404);
});
