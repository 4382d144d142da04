import { describe, expect, it } from 'vitest';
import { createMemberFixture, createOwnerFixture } from '../support/account-fixtures.js';
import { createPhotoFixture } from '../support/photo-fixtures.js';
import {
  buildReportRequest,
  createDraftFixture,
  createPublishedReportFixture,
  publishReport,
  putReport,
} from '../support/report-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();
const owner = await createOwnerFixture(app);
const mate = await createMemberFixture(app, owner, 'mate');

describe.each([
  ['a guide', await createMemberFixture(app, owner, 'guide', { canEditWebsite: true })],
  ['another business', await createOwnerFixture(app)],
])('for %s', (_name, member) => {
  it.each([
    ['get', '', undefined],
    ['put', '', buildReportRequest()],
    ['post', '/publish', { targets: ['feed'] }],
    ['post', '/unpublish', undefined],
    ['delete', '', undefined],
  ] as const)('%s /reports/:id%s of the owner’s report is a 404', async (method, suffix, body) => {
    const report = await createPublishedReportFixture(owner);

    await member.api[method](`/reports/${report.id}${suffix}`, body).expect(404);

    expect((await owner.api.get(`/reports/${report.id}`)).body).toEqual(report);
  });

  it('lists none of the owner’s reports', async () => {
    await createPublishedReportFixture(owner);

    expect((await member.api.get('/reports')).body.items).toEqual([]);
  });

  it('returns 404 for a report with the owner’s photo', async () => {
    const photo = await createPhotoFixture(owner);

    expect((await putReport(member, { photoIds: [photo.id] })).status).toBe(404);
  });
});

it('counts a mate’s share of the owner’s report', async () => {
  const report = await createPublishedReportFixture(owner);

  await mate.api.post(`/reports/${report.id}/shares`);

  expect((await owner.api.get(`/reports/${report.id}`)).body.shares).toBe(1);
});

it('keeps the author when the owner edits a mate’s report', async () => {
  const draft = await createDraftFixture(mate);

  const response = await putReport(owner, { title: 'Edited' }, draft.id);

  expect(response.body).toMatchObject({ title: 'Edited', authorId: mate.userId });
});

it('lets a mate keep a photo that the owner added', async () => {
  const draft = await createDraftFixture(mate);
  const photoIds = [(await createPhotoFixture(owner)).id];
  await putReport(owner, { photoIds }, draft.id).expect(200);

  expect((await putReport(mate, { photoIds }, draft.id)).status).toBe(200);
});

it.each([
  [false, ['feed', 'social'], 200],
  [false, ['feed', 'website'], 403],
  [true, ['website'], 200],
])(
  'with canEditWebsite %s, publishing to %j returns %i',
  async (canEditWebsite, targets, expectedStatus) => {
    const member = await createMemberFixture(app, owner, 'mate', { canEditWebsite });

    const response = await publishReport(member, await createDraftFixture(member), targets);

    expect(response.status).toBe(expectedStatus);
  },
);

it.each([
  [{}, 403],
  [{ targets: ['feed'] }, 200],
])(
  'without editWebsite, updating a website report with %j returns %i',
  async (overrides, expectedStatus) => {
    const draft = await createDraftFixture(mate);
    await publishReport(owner, draft, ['website']).expect(200);

    expect((await putReport(mate, overrides, draft.id)).status).toBe(expectedStatus);
  },
);
