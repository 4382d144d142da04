import { SyncError } from '../sync-error.js';
import { parseUtcOffset, type TimeZone } from '../time-zone.js';
import { expandRule } from './expand-rule.js';
import { parseLocalTime } from './feed-time.js';
import { type Component, findProperty, listProperties, listValues } from './parse-components.js';

interface Transition {
  instantMs: number;
  offsetBefore: number;
  offsetAfter: number;
}

function readOffset(observance: Component, name: string): number {
  const value = findProperty(observance, name)?.value ?? '';
  const offset = parseUtcOffset(value);
  if (offset === undefined) throw new SyncError('UNKNOWN_TIME_ZONE', value);
  return offset;
}

function listTransitions(observance: Component, endMs: number): Transition[] {
  const offsetBefore = readOffset(observance, 'tzoffsetfrom');
  const offsetAfter = readOffset(observance, 'tzoffsetto');
  const start = {
    ...parseLocalTime(findProperty(observance, 'dtstart')?.value ?? ''),
    zone: (): number => offsetBefore,
  };
  const localOnsets = [
    start.localMs,
    ...listValues(observance, 'rdate').map(({ value }) => parseLocalTime(value).localMs),
    ...listProperties(observance, 'rrule').flatMap(({ value }) =>
      expandRule(value, start, { startMs: start.localMs, endMs }),
    ),
  ];
  return localOnsets.map((localMs) => ({
    instantMs: localMs - offsetBefore,
    offsetBefore,
    offsetAfter,
  }));
}

/** Builds a zone from a VTIMEZONE, with its transitions up to `endMs`. */
export function readTimeZone(definition: Component, endMs: number): TimeZone | undefined {
  const transitions = definition.children
    .flatMap((observance) => listTransitions(observance, endMs))
    .sort((first, second) => first.instantMs - second.instantMs);
  const initialOffset = transitions[0]?.offsetBefore;
  if (initialOffset === undefined) return undefined;
  return (instantMs) =>
    transitions.findLast((transition) => transition.instantMs <= instantMs)?.offsetAfter ??
    initialOffset;
}
