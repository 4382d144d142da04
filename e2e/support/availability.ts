import { type Account, callApi, createBusinessFixture } from './api';

/** Opens every day from 06:00 to 12:00, unless `changes` has its own rules. */
export function saveHours(account: Account, changes: object = {}) {
  const rules = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '06:00', end: '12:00' }));
  return callApi(account, 'PUT', '/availability', { rules, ...changes });
}

export async function createOpenBusinessFixture(changes: object = {}) {
  const fixture = await createBusinessFixture();
  await saveHours(fixture.owner, changes);
  return fixture;
}
