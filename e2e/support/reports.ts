import { randomUUID } from 'node:crypto';
import { type Account, callApi, getRelativeDate } from './api';

export const LONG_REPORT_FIELDS = {
  title: 'Tarpon, goliath grouper and a hammerhead on the hill tide in Boca Grande Pass',
  conditions: 'Stained water, 78°, strong outgoing tide, east wind at 15 knots',
  species: ['Tarpon', 'Atlantic goliath grouper and hammerheads', 'Jack crevalle'],
};

export function createDraftFixture(account: Account, overrides: object = {}) {
  return callApi(account, 'PUT', `/reports/${randomUUID()}`, {
    title: 'Snook on the bar',
    date: getRelativeDate(0),
    bodyHtml: '<p>Nine fish before noon.</p>',
    species: ['Snook'],
    photoIds: [],
    ...overrides,
  });
}

export async function createPublishedReportFixture(
  account: Account,
  overrides: object = {},
  targets = ['website'],
) {
  const draft = await createDraftFixture(account, overrides);
  return callApi(account, 'POST', `/reports/${draft.id}/publish`, { targets });
}

/** Returns the business's latest report, or undefined. */
export async function findLatestReport(account: Account) {
  const [summary] = (await callApi(account, 'GET', '/reports')).items;
  return summary && callApi(account, 'GET', `/reports/${summary.id}`);
}
