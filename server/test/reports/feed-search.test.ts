import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createOwnerFixture } from '../support/account-fixtures.js';
import {
  createPublishedReportFixture,
  publishReport,
  putReport,
} from '../support/report-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();
const owner = await createOwnerFixture(app);

async function searchFeed(search: string, page: object = {}) {
  return (await owner.api.get('/feed', { search, ...page }).expect(200)).body;
}

describe('a report on the feed', async () => {
  const author = await createOwnerFixture(app, { homeWaters: 'Kenai River' });
  const { id } = await createPublishedReportFixture(author, { title: 'Coho/sockeye at Bing’s' });

  it.each(['kenai', ' SOCKEYE,  kenai ', 'sock', "bing's", 'Kénai'])(
    'is found by the search %j',
    async (search) => {
      expect((await searchFeed(search)).items).toMatchObject([{ id }]);
    },
  );

  it.each(['kenai walleye', '%', "\\ & ! :* '"])(
    'is not found by the search %j',
    async (search) => {
      expect((await searchFeed(search)).items).toEqual([]);
    },
  );
});

it('finds a report by the title that it got after publication', async () => {
  const { id } = await createPublishedReportFixture(owner);

  await putReport(owner, { title: 'Tripletail' }, id).expect(200);

  expect((await searchFeed('tripletail')).items).toMatchObject([{ id }]);
});

it('finds a report by the new name of its business', async () => {
  const author = await createOwnerFixture(app);
  const { id } = await createPublishedReportFixture(author);

  await app.database.executeStatement(sql`
    UPDATE businesses SET name = 'Mangrove Outfitters' WHERE id = ${author.business.id}`);

  expect((await searchFeed('mangrove')).items).toMatchObject([{ id }]);
});

it('omits a report that has left the feed', async () => {
  const report = await createPublishedReportFixture(owner, { title: 'Sheepshead' });

  await publishReport(owner, report, ['website']).expect(200);

  expect((await searchFeed('sheepshead')).items).toEqual([]);
});

it('continues a search from nextCursor', async () => {
  for (const title of ['Cobia one', 'Cobia two', 'Cobia three']) {
    await createPublishedReportFixture(owner, { title });
  }
  const { nextCursor } = await searchFeed('cobia', { limit: 2 });

  const page = await searchFeed('cobia', { limit: 2, cursor: nextCursor });

  expect(page).toMatchObject({ items: [{ title: 'Cobia one' }], nextCursor: null });
});

it('finds a report behind more entries than the ordered scan reads', async () => {
  const { id } = await createPublishedReportFixture(owner, { title: 'Pompano' });

  await app.database.executeStatement(sql`
    INSERT INTO reports (id, business_id, author_id, title, date, status, targets, published_at)
    SELECT gen_random_uuid(), business_id, author_id, 'Newer', date, status, targets, now()
    FROM reports, generate_series(1, 1100) WHERE id = ${id}`);

  expect((await searchFeed('pompano')).items).toMatchObject([{ id }]);
});
