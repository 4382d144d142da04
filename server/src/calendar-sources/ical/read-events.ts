import type { EventTraits, ImportSettings } from '../busy-period.js';
import { SyncError } from '../sync-error.js';
import { type Duration, type FeedTime, measureDuration, parseDuration } from './feed-time.js';
import {
  type Component,
  findProperty,
  listChildren,
  listProperties,
  listValues,
  type Property,
} from './parse-components.js';
import { createTimeReader, type TimeReader } from './time-reader.js';

/** A start, with a duration if it was written as a PERIOD. */
export interface Occurrence {
  start: FeedTime;
  duration?: Duration;
}

export interface FeedEvent extends EventTraits {
  sequence: number;
  start: FeedTime;
  duration: Duration;
  rules: string[];
  additions: Occurrence[];
  exclusions: FeedTime[];
  /** The original start of the occurrence that this event overrides. */
  recurrenceId?: FeedTime;
  /** RANGE=THISANDFUTURE */
  overridesFuture: boolean;
}

// The UID is stored with every occurrence.
const MAX_UID_LENGTH = 255;
const NO_DURATION: Duration = { dayCount: 0, exactMs: 0 };
const ONE_DAY: Duration = { dayCount: 1, exactMs: 0 };

function hasKeyword(component: Component, name: string, keyword: string): boolean {
  return findProperty(component, name)?.value.toUpperCase() === keyword;
}

function readOccurrence(property: Property, readTime: TimeReader): Occurrence {
  const [startValue = '', endValue] = property.value.split('/');
  const start = readTime({ ...property, value: startValue });
  if (endValue === undefined) return { start };
  if (!/^\d/.test(endValue)) return { start, duration: parseDuration(endValue) };
  return { start, duration: measureDuration(start, readTime({ ...property, value: endValue })) };
}

function readDuration(event: Component, start: FeedTime, readTime: TimeReader): Duration {
  const [end] = listProperties(event, 'dtend');
  const [length] = listProperties(event, 'duration');
  if (end) return measureDuration(start, readTime(end));
  return length ? parseDuration(length.value) : NO_DURATION;
}

function readEvent(event: Component, ownerAddress: string, readTime: TimeReader): FeedEvent[] {
  const recurrenceId = findProperty(event, 'recurrence-id');
  const isCancelled =
    hasKeyword(event, 'status', 'CANCELLED') ||
    listProperties(event, 'attendee').some(({ value }) => value.toLowerCase() === ownerAddress);
  // A cancellation may omit DTSTART.
  const startProperty = findProperty(event, 'dtstart') ?? (isCancelled ? recurrenceId : undefined);
  if (!startProperty && isCancelled) return [];
  if (!startProperty) throw new SyncError('INVALID_TIME', 'no start');

  const start = readTime(startProperty);
  const readRelatedTime: TimeReader = (property) => readTime(property, start.zone);
  const duration = readDuration(event, start, readRelatedTime);
  const isEmpty = duration.dayCount === 0 && duration.exactMs === 0;
  return [
    {
      uid: findProperty(event, 'uid')?.value.slice(-MAX_UID_LENGTH).toWellFormed() ?? '',
      sequence: Number(findProperty(event, 'sequence')?.value) || 0,
      allDay: start.isDate,
      isCancelled,
      isFree: hasKeyword(event, 'transp', 'TRANSPARENT'),
      start,
      duration: start.isDate && isEmpty ? ONE_DAY : duration,
      rules: listProperties(event, 'rrule').map(({ value }) => value),
      additions: listValues(event, 'rdate').map((date) => readOccurrence(date, readRelatedTime)),
      exclusions: listValues(event, 'exdate').map((date) => readRelatedTime(date)),
      recurrenceId: recurrenceId && readRelatedTime(recurrenceId),
      overridesFuture: recurrenceId?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
    },
  ];
}

function readFreeBusyPeriod(property: Property, readTime: TimeReader): FeedEvent {
  const { start, duration } = readOccurrence(property, readTime);
  if (!duration) throw new SyncError('INVALID_TIME', property.value);
  return {
    uid: '',
    sequence: 0,
    allDay: false,
    isCancelled: false,
    isFree: property.parameters.fbtype?.toUpperCase() === 'FREE',
    start,
    duration,
    rules: [],
    additions: [],
    exclusions: [],
    overridesFuture: false,
  };
}

/** Reads the VEVENT components and the VFREEBUSY periods of a VCALENDAR. */
export function readEvents(calendar: Component, settings: ImportSettings): FeedEvent[] {
  const readTime = createTimeReader(calendar, settings);
  // A personal calendar is named after its owner's address, which identifies them as an attendee.
  const ownerAddress = `mailto:${findProperty(calendar, 'x-wr-calname')?.value}`.toLowerCase();
  return [
    ...listChildren(calendar, 'vevent').flatMap((event) =>
      readEvent(event, ownerAddress, readTime),
    ),
    ...listChildren(calendar, 'vfreebusy')
      .flatMap((component) => listValues(component, 'freebusy'))
      .map((property) => readFreeBusyPeriod(property, readTime)),
  ];
}
