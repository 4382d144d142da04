import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { parseFeed } from '../../src/calendar-sources/ical/parse-feed.js';
import { SyncError } from '../../src/calendar-sources/sync-error.js';
import { FIXTURE_CASES, MARCH_SETTINGS, readFixture } from './support/feed-builders.js';

const VALID_NAMES = Object.keys(FIXTURE_CASES).filter((name) => !FIXTURE_CASES[name]?.error);
const INVALID_NAMES = Object.keys(FIXTURE_CASES).filter((name) => FIXTURE_CASES[name]?.error);

function listBusyTimes(feed: string) {
  return parseFeed(feed, MARCH_SETTINGS).map(({ startMs, endMs, allDay }) => ({
    start: new Date(startMs).toISOString(),
    end: new Date(endMs).toISOString(),
    allDay,
  }));
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Kathmandu'])(
  'with TZ=%s',
  (hostZone) => {
    it.each(VALID_NAMES)('reads %s', (name) => {
      vi.stubEnv('TZ', hostZone);

      expect(listBusyTimes(readFixture(`${name}.ics`))).toEqual(FIXTURE_CASES[name]?.busyTimes);
    });
  },
);

it.each(INVALID_NAMES)('rejects %s', (name) => {
  expect(() => listBusyTimes(readFixture(`${name}.ics`))).toThrow('doesn’t lead to a calendar');
});

describe('a mutated feed', () => {
  const feedArbitrary = fc.constantFrom(...VALID_NAMES.map((name) => readFixture(`${name}.ics`)));
  const editArbitrary = fc.record({
    index: fc.noBias(fc.nat()),
    deleteCount: fc.nat(3),
    insertion: fc.oneof(
      fc.constantFrom(...'0123456789;:=,/"TZ-\n\0'),
      fc.constantFrom('', ';BYSETPOS=400', ';RANGE=THISANDFUTURE', '\nDURATION:P99999W\n'),
    ),
  });

  function applyEdits(
    feed: string,
    edits: { index: number; deleteCount: number; insertion: string }[],
  ) {
    const characters = [...feed];
    for (const { index, deleteCount, insertion } of edits) {
      characters.splice(index % characters.length, deleteCount, insertion);
    }
    return characters.join('');
  }

  it('gives valid periods or a SyncError', () => {
    const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 3 });
    const property = fc.property(feedArbitrary, editsArbitrary, (feed, edits) => {
      try {
        const periods = parseFeed(applyEdits(feed, edits), MARCH_SETTINGS);
        return periods.every(({ startMs, endMs }) => startMs < endMs);
      } catch (error) {
        return error instanceof SyncError;
      }
    });

    fc.assert(property, { seed: 5545, numRuns: 1000 });
  });

  it('is rejected wherever it is truncated', () => {
    const property = fc.property(feedArbitrary, fc.noBias(fc.nat()), (feed, index) => {
      expect(() => listBusyTimes(feed.slice(0, index % feed.trimEnd().length))).toThrow(SyncError);
    });

    fc.assert(property, { seed: 5545, numRuns: 300 });
  });
});
