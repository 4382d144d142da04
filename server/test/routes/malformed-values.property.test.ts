import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestApp } from '../support/test-app.js';
import { listFieldNames, prepareCase, sendRequest } from './route-case.js';
import { ROUTE_CASES } from './route-cases.js';

const app = await createTestApp();

const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 8);

const scalarArbitrary = fc.constantFrom<unknown>(
  null,
  '',
  ' ',
  'a\0b',
  '%'.repeat(3000),
  true,
  -1,
  0.5,
  2 ** 31,
  1e300,
  '2027-02-30',
  '2027-02-30T25:61',
  '0000-00-00T00:00',
  '2199-12-31T23:59',
  '00000000-0000-4000-8000-000000000000',
);

const valueArbitrary = fc.oneof(
  { weight: 4, arbitrary: scalarArbitrary },
  fc.array(fc.oneof(scalarArbitrary, fc.constant([]), fc.constant({})), { maxLength: 2 }),
  fc.dictionary(fc.constantFrom('id', 'name', 'email', 'toString'), scalarArbitrary),
);

it.each(ROUTE_CASES.filter(({ route }) => listFieldNames(route).length > 0))(
  'answers a malformed field of $route without a server error',
  async (routeCase) => {
    const { owner, request } = await prepareCase(app, routeCase);
    const fieldNames = listFieldNames(routeCase.route);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fieldNames), valueArbitrary, async (fieldName, value) => {
        const values = { ...request.values, [fieldName]: value };
        const response = await sendRequest(owner.api, routeCase.route, { ...request, values });
        expect(response.status).toBeLessThan(500);
      }),
      { seed: 20_270_312, numRuns: RUNS_PER_FIELD * fieldNames.length },
    );
  },
);

it.each(ROUTE_CASES.filter(({ route }) => route.includes('{')))(
  'refuses malformed path parameters of $route',
  async (routeCase) => {
    const { owner, request } = await prepareCase(app, routeCase);

    for (const id of ['%00', '%E0%A4', 'null', '9'.repeat(400)]) {
      const response = await sendRequest(owner.api, routeCase.route, { ...request, ids: [id, id] });
      expect([400, 404]).toContain(response.status);
    }
  },
);
