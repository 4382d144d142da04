import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createOwnerFixture } from '../support/account-fixtures.js';
import { countStatuses } from '../support/api-client.js';
import { createTripFixture } from '../support/booking-fixtures.js';
import { createPhotoFixture } from '../support/photo-fixtures.js';
import {
  createDraftFixture,
  createPublishedReportFixture,
  publishReport,
  putReport,
} from '../support/report-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();
const owner = await createOwnerFixture(app);

describe('drafts', () => {
  it('saves a draft without a title or body', async () => {
    const draft = await createDraftFixture(owner, { title: '', bodyHtml: '' });

    expect(draft).toMatchObject({ status: 'draft', url: null, views: 0, shares: 0 });
  });

  it('accepts concurrent first saves of one id', async () => {
    const id = randomUUID();

    const responses = await Promise.all(Array.from({ length: 8 }, () => putReport(owner, {}, id)));

    expect(countStatuses(responses)).toEqual({ 200: 8 });
  });

  it('clears the pin when a save omits it', async () => {
    const draft = await createDraftFixture(owner, { lat: 26.625, lng: -82.1875 });

    const response = await putReport(owner, {}, draft.id);

    expect(response.body).toMatchObject({ lat: null, lng: null });
  });

  it.each([
    { title: 'a'.repeat(151) },
    { date: '2027-02-30' },
    { lat: 26.625 },
    { lat: 91, lng: 0 },
    { photoIds: ['cover'] },
    { species: ['Red\0fish'] },
    { bodyHtml: null },
    { targets: ['radio'] },
  ])('returns 400 for %o', async (overrides) => {
    expect((await putReport(owner, overrides)).status).toBe(400);
  });

  it.each([
    ['REPORT_BODY_TOO_LARGE', 'a'.repeat(204_801)],
    ['REPORT_BODY_TOO_DEEP', '<b>'.repeat(60_000)],
  ])('returns %s past that limit', async (expectedCode, bodyHtml) => {
    const response = await putReport(owner, { bodyHtml });

    expect(response.body).toMatchObject({ statusCode: 400, code: expectedCode });
  });
});

describe('photos', () => {
  it('keeps the position of a photo that is uploaded after the save', async () => {
    const photoIds = [randomUUID(), (await createPhotoFixture(owner)).id];
    const draft = await createDraftFixture(owner, { photoIds });

    await createPhotoFixture(owner, { id: photoIds[0] });

    const { body } = await owner.api.get(`/reports/${draft.id}`);
    expect(body.photos).toMatchObject([{ id: photoIds[0] }, { id: photoIds[1] }]);
  });

  it('removes a deleted photo from photoIds', async () => {
    const photo = await createPhotoFixture(owner);
    const draft = await createDraftFixture(owner, { photoIds: [photo.id] });

    await owner.api.delete(`/photos/${photo.id}`);

    expect((await owner.api.get(`/reports/${draft.id}`)).body.photoIds).toEqual([]);
  });

  it('deletes a report with several photos along with its business', async () => {
    const author = await createOwnerFixture(app);
    const photos = [await createPhotoFixture(author), await createPhotoFixture(author)];
    const report = await createPublishedReportFixture(author, {
      photoIds: photos.map((photo) => photo.id),
    });

    await app.database.executeStatement(
      sql`DELETE FROM businesses WHERE id = ${report.businessId}`,
    );

    expect((await owner.api.get(`/feed/${report.id}`)).status).toBe(404);
  });
});

describe('publishing', () => {
  it('returns the published report with its link', async () => {
    const draft = await createDraftFixture(owner);

    const response = await publishReport(owner, draft, ['website', 'social', 'website']);

    expect(response.body).toMatchObject({
      status: 'published',
      targets: ['website', 'social'],
      url: `${owner.business.websiteUrl}/reports/${draft.id}`,
    });
  });

  it.each([
    [{ title: '  ' }, 'title'],
    [{ bodyHtml: '' }, 'bodyHtml'],
    [{ bodyHtml: '<p><strong>&nbsp;</strong><br></p>' }, 'bodyHtml'],
  ])('returns a field error for %o', async (overrides, expectedField) => {
    const draft = await createDraftFixture(owner, overrides);

    const response = await publishReport(owner, draft, ['feed']).expect(400);

    expect(Object.keys(response.body.details.fields)).toEqual([expectedField]);
  });

  it('returns 400 without a target', async () => {
    const response = await publishReport(owner, await createDraftFixture(owner), []);

    expect(response.status).toBe(400);
  });

  it('rejects an update that empties a published report', async () => {
    const report = await createPublishedReportFixture(owner);

    const response = await putReport(owner, { bodyHtml: '<p></p>' }, report.id);

    expect(response.body.code).toBe('REPORT_BODY_REQUIRED');
  });

  it('rejects an autosave of a published report', async () => {
    const report = await createPublishedReportFixture(owner);

    const response = await putReport(owner, { draftOnly: true }, report.id);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'REPORT_PUBLISHED' });
  });

  it('keeps publishedAt when a report is published again', async () => {
    const report = await createPublishedReportFixture(owner);
    await owner.api.post(`/reports/${report.id}/unpublish`).expect(200);

    const response = await publishReport(owner, report, ['feed']);

    expect(response.body.publishedAt).toBe(report.publishedAt);
  });

  it('returns 404 for a share of a draft', async () => {
    const draft = await createDraftFixture(owner);

    expect((await owner.api.post(`/reports/${draft.id}/shares`)).status).toBe(404);
  });
});

describe('lists', () => {
  it.each(['draft', 'published'])('pages the %s reports, latest first', async (status) => {
    const author = await createOwnerFixture(app);
    for (const title of ['First', 'Second', 'Third']) {
      await createDraftFixture(author, { title });
      await createPublishedReportFixture(author, { title });
    }
    const { nextCursor } = (await author.api.get('/reports', { status, limit: 2 })).body;

    const response = await author.api.get('/reports', { status, limit: 2, cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ title: 'First', status }], nextCursor: null });
  });

  it.each(['SPOONS  tailing', 'redfish, gold', 'cayo pelau', '100%'])(
    'finds a report by the search %j',
    async (search) => {
      const author = await createOwnerFixture(app);
      await createDraftFixture(author, { conditions: 'Cayo Peláu, 100% cloud' });
      await createDraftFixture(author, { title: '100 snook', bodyHtml: 'Spoons', species: [] });

      const response = await author.api.get('/reports', { search });

      expect(response.body.items).toMatchObject([{ title: 'Tailing reds' }]);
    },
  );

  it('suggests the species of reports and trips, most used first', async () => {
    const author = await createOwnerFixture(app);
    await createTripFixture(author, { species: ['Cobia'] });
    await createDraftFixture(author, { species: ['Tarpon', 'Snook'] });
    await createDraftFixture(author, { species: ['tarpon'] });

    const response = await author.api.get('/reports/species');

    expect(response.body.species).toEqual(['Tarpon', 'Cobia', 'Snook']);
  });
});
