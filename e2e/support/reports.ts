import { randomUUID } from 'node:crypto';
import { type Account, callApi, getRelativeDate } from './api';

export function createDraftFixture(account: Account) {
  return callApi(account, 'PUT', `/reports/${randomUUID()}`, {
    title: 'Snook on the bar',
    date: getRelativeDate(0),
    bodyHtml: '<p>Nine fish before noon.</p>',
    species: ['Snook'],
    photoIds: [],
  });
}

export async function createPublishedReportFixture(account: Account) {
  const draft = await createDraftFixture(account);
  return callApi(account, 'POST', `/reports/${draft.id}/publish`, { targets: ['website'] });
}

/** Returns the business's latest report, or undefined. */
export async function findLatestReport(account: Account) {
  const [summary] = (await callApi(account, 'GET', '/reports')).items;
  return summary && callApi(account, 'GET', `/reports/${summary.id}`);
}
