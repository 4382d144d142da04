import { randomUUID } from 'node:crypto';
import type { MemberFixture } from './account-fixtures.js';

export function buildReportRequest(overrides: object = {}) {
  return {
    title: 'Tailing reds',
    date: '2027-03-12',
    bodyHtml: '<p>Nine reds on gold spoons.</p>',
    species: ['Redfish'],
    photoIds: [],
    ...overrides,
  };
}

export function putReport(
  member: MemberFixture,
  overrides: object = {},
  id: string = randomUUID(),
) {
  return member.api.put(`/reports/${id}`, buildReportRequest(overrides));
}

export function publishReport(member: MemberFixture, report: { id: string }, targets: string[]) {
  return member.api.post(`/reports/${report.id}/publish`, { targets });
}

export async function createDraftFixture(member: MemberFixture, overrides: object = {}) {
  return (await putReport(member, overrides).expect(200)).body;
}

export async function createPublishedReportFixture(
  member: MemberFixture,
  overrides: object = {},
  targets = ['feed', 'website'],
) {
  const draft = await createDraftFixture(member, overrides);
  return (await publishReport(member, draft, targets).expect(200)).body;
}
