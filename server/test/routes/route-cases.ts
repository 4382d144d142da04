import { ACCOUNT_CASES } from './account-cases.js';
import { CONTENT_CASES } from './content-cases.js';
import { SCHEDULE_CASES } from './schedule-cases.js';

/** One request for every route of the API. */
export const ROUTE_CASES = [...ACCOUNT_CASES, ...SCHEDULE_CASES, ...CONTENT_CASES];

export function getRouteCase(route: string) {
  const routeCase = ROUTE_CASES.find((candidate) => candidate.route === route);
  if (!routeCase) throw new Error(`ROUTE_CASES has no route ${route}`);
  return routeCase;
}
