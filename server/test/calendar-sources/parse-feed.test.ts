import { describe, expect, it } from 'vitest';
import { parseFeed } from '../../src/calendar-sources/ical/parse-feed.js';
import { buildEvent, buildFeed, MARCH_SETTINGS } from './support/feed-builders.js';

const NOON_HOUR = ['DTSTART:20270310T120000Z', 'DTEND:20270310T130000Z'];
const NOON_RANGE = '10T12:00/10T13:00';
/** 2, 9, 16 and 23 March, from 08:00 to 09:00 in New York. */
const WEEKLY_LINES = [
  'UID:series',
  'DTSTART;TZID=America/New_York:20270302T080000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY;COUNT=4',
];
const WEEKLY_EVENT = buildEvent(...WEEKLY_LINES);

/** Returns each period as UTC days and times in March, such as `10T12:00/10T13:00`. */
function listRanges(...lines: string[]) {
  return parseFeed(buildFeed(...lines), MARCH_SETTINGS).map(({ startMs, endMs }) =>
    [startMs, endMs].map((instantMs) => new Date(instantMs).toISOString().slice(8, 16)).join('/'),
  );
}

function listDays(...lines: string[]) {
  return listRanges(...lines).map((range) => Number(range.slice(0, 2)));
}

function buildFutureOverride(recurrenceId: string, ...lines: string[]) {
  return buildEvent('UID:series', `RECURRENCE-ID;RANGE=THISANDFUTURE:${recurrenceId}`, ...lines);
}

it.each([
  ['a skipped local time', ['DTSTART:20270314T023000', 'DURATION:PT1H'], '14T07:30/14T08:30'],
  ['a 23-hour day', ['DTSTART;VALUE=DATE:20270314'], '14T05:00/15T04:00'],
  ['a DURATION in days', ['DTSTART:20270313T120000', 'DURATION:P1D'], '13T17:00/14T16:00'],
  ['a DURATION in hours', ['DTSTART:20270313T120000', 'DURATION:PT24H'], '13T17:00/14T17:00'],
  ['ISO separators', ['DTSTART:2027-03-10T12:00:00Z', 'DURATION:PT1H'], NOON_RANGE],
  ['lower-case names', ['dtstart:20270310T120000Z', 'duration:PT1H'], NOON_RANGE],
  ['a space before a fold', ['DTSTART:202703 ', ' 10T120000Z', 'DURATION:PT1H'], NOON_RANGE],
  [
    'a prefixed TZID',
    ['DTSTART;TZID=/a.test/America/Denver:20270310T050000', 'DURATION:PT1H'],
    NOON_RANGE,
  ],
  [
    'an end in another zone',
    ['DTSTART:20270310T070000', 'DTEND;TZID=Europe/Oslo:20270310T140000'],
    NOON_RANGE,
  ],
  [
    'prose that resembles a property',
    [...NOON_HOUR, 'DESCRIPTION:Refund', 'Status: cancelled'],
    NOON_RANGE,
  ],
  ['an alarm', ['BEGIN:VALARM', 'DURATION:PT5M', 'END:VALARM', ...NOON_HOUR], NOON_RANGE],
  [
    'a guest who declined',
    [...NOON_HOUR, 'ATTENDEE;PARTSTAT=DECLINED:mailto:a@b.test'],
    NOON_RANGE,
  ],
  ['the UID of another user', [...NOON_HOUR, 'UID:1@alex.skiffbook'], NOON_RANGE],
  ['a free whole day', ['DTSTART:20270310', 'TRANSP:TRANSPARENT'], '10T05:00/11T05:00'],
  [
    'a rule without matches',
    [...NOON_HOUR, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'],
    NOON_RANGE,
  ],
])('reads an event with %s', (_title, lines, expectedRange) => {
  expect(listRanges(buildEvent(...lines))).toEqual([expectedRange]);
});

it.each([
  ['no duration', ['DTSTART:20270310T120000Z']],
  ['the UID of an own export', [...NOON_HOUR, 'UID:1@sam.skiffbook']],
  ['a cancellation and no start', ['STATUS:CANCELLED']],
  ['an owner who declined', [...NOON_HOUR, 'ATTENDEE;PARTSTAT=DECLINED:mailto:sam@example.com']],
  ['an inverted range in the past', ['DTSTART:20150310T120000Z', 'DTEND:20150310T110000Z']],
])('ignores an event with %s', (_title, lines) => {
  expect(listRanges('X-WR-CALNAME:sam@example.com', buildEvent(...lines))).toEqual([]);
});

it.each([
  ['INVALID_TIME', ['DTEND:20270310T130000Z']],
  ['INVALID_TIME', ['DTSTART:tomorrow']],
  ['INVALID_TIME', ['DTSTART:20270230T120000Z']],
  ['INVALID_TIME', ['DTSTART:20270310T120000Z', 'DTEND:20270310T110000Z']],
  ['INVALID_TIME', ['DTSTART:20270310T120000Z', 'DURATION:4h']],
  ['UNKNOWN_TIME_ZONE', ['DTSTART;TZID=Boat Time:20270310T120000']],
  ['INVALID_RULE', [...NOON_HOUR, 'RRULE:FREQ=DAILY;INTERVAL=0']],
  ['TOO_MANY_OCCURRENCES', [...NOON_HOUR, 'RRULE:FREQ=MINUTELY']],
])('throws %s for %j', (code, lines) => {
  expect(() => listRanges(buildEvent(...lines))).toThrow(expect.objectContaining({ code }));
});

it('ignores a free all-day event with ignoreFreeAllDay', () => {
  const feed = buildFeed(buildEvent('DTSTART:20270310', 'TRANSP:TRANSPARENT'));

  expect(parseFeed(feed, { ...MARCH_SETTINGS, ignoreFreeAllDay: true })).toEqual([]);
});

it('reads a repeated local time as its first occurrence', () => {
  const feed = buildFeed(buildEvent('DTSTART:20261101T013000', 'DTEND:20270302T000000'));

  expect(parseFeed(feed, MARCH_SETTINGS)[0]?.startMs).toBe(Date.parse('2026-11-01T05:30Z'));
});

it('reads the busy periods of a VFREEBUSY', () => {
  const periods = ['FREEBUSY:20270310T120000Z/PT1H', 'FREEBUSY;FBTYPE=FREE:20270311T120000Z/PT1H'];

  expect(listRanges('BEGIN:VFREEBUSY', ...periods, 'END:VFREEBUSY')).toEqual([NOON_RANGE]);
});

describe('a series', () => {
  it.each(['EXDATE:20270309T130000Z', 'EXDATE:20270309T080000', 'EXDATE;VALUE=DATE:20270309'])(
    'omits %s',
    (line) => {
      expect(listDays(buildEvent(...WEEKLY_LINES, line))).toEqual([2, 16, 23]);
    },
  );

  it.each([
    ['RDATE;VALUE=PERIOD:20270330T100000Z/20270330T150000Z', '30T10:00/30T15:00'],
    ['RDATE;VALUE=DATE:20270330', '30T12:00/30T13:00'],
  ])('adds %s', (line, expectedRange) => {
    expect(listRanges(buildEvent(...WEEKLY_LINES, line)).at(-1)).toBe(expectedRange);
  });

  it('includes an occurrence at exactly UNTIL', () => {
    const lines = ['DTSTART:20270313T080000', 'RRULE:FREQ=DAILY;UNTIL=20270315T120000Z'];

    expect(listDays(buildEvent(...lines, 'DURATION:PT1H'))).toEqual([13, 14, 15]);
  });

  it('keeps whole days across daylight saving', () => {
    expect(listRanges(buildEvent('DTSTART:19900314', 'RRULE:FREQ=YEARLY'))).toEqual([
      '14T05:00/15T04:00',
    ]);
  });

  it('omits a cancelled occurrence', () => {
    const override = buildEvent('UID:series', 'RECURRENCE-ID:20270309T130000Z', 'STATUS:CANCELLED');

    expect(listDays(WEEKLY_EVENT, override)).toEqual([2, 16, 23]);
  });
});

describe('RANGE=THISANDFUTURE', () => {
  const move = buildFutureOverride('20270309T130000Z', 'DTSTART:20270310T100000', 'DURATION:PT2H');

  it('moves and resizes the later occurrences on the wall clock', () => {
    expect(listRanges(WEEKLY_EVENT, move)).toEqual([
      '02T13:00/02T14:00',
      '10T15:00/10T17:00',
      '17T14:00/17T16:00',
      '24T14:00/24T16:00',
    ]);
  });

  it('does not affect an occurrence with its own override', () => {
    const override = buildEvent('UID:series', 'RECURRENCE-ID:20270316T120000Z', 'DTSTART:20270320');

    expect(listDays(WEEKLY_EVENT, move, override)).toEqual([2, 10, 20, 24]);
  });

  it('cancels the later occurrences', () => {
    const cancellation = buildFutureOverride('20270323T120000Z', 'STATUS:CANCELLED');

    expect(listDays(WEEKLY_EVENT, cancellation, move)).toEqual([2, 10, 17]);
  });

  it('moves occurrences into the window', () => {
    const master = buildEvent('UID:series', 'DTSTART:20270601', 'RRULE:FREQ=DAILY;COUNT=3');

    expect(listDays(master, buildFutureOverride('20270601', 'DTSTART:20270305'))).toEqual([
      5, 6, 7,
    ]);
  });
});

describe('SEQUENCE', () => {
  it('supersedes an earlier revision, in any order', () => {
    const revision = buildEvent('UID:series', 'SEQUENCE:1', ...NOON_HOUR);

    expect(listDays(revision, WEEKLY_EVENT)).toEqual([10]);
  });

  it('frees the time of an event whose last revision is cancelled', () => {
    const revision = buildEvent(...WEEKLY_LINES, 'SEQUENCE:1', 'STATUS:CANCELLED');

    expect(listDays(WEEKLY_EVENT, revision)).toEqual([]);
  });

  it('is compared per occurrence', () => {
    const lines = ['UID:series', 'RECURRENCE-ID:20270309T130000Z'];
    const older = buildEvent(...lines, 'SEQUENCE:9', 'DTSTART:20270311');
    const newer = buildEvent(...lines, 'SEQUENCE:10', 'DTSTART:20270312');

    expect(listDays(WEEKLY_EVENT, newer, older)).toEqual([2, 12, 16, 23]);
  });
});
