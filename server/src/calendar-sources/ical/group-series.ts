import { getInstant } from './feed-time.js';
import type { FeedEvent } from './read-events.js';

/** The current events of one UID. Feeds reuse UIDs, so there can be several masters, or none. */
export interface Series {
  masters: FeedEvent[];
  overrides: FeedEvent[];
}

function groupEvents(events: FeedEvent[], getKey: (event: FeedEvent) => unknown): FeedEvent[][] {
  const groups = new Map<unknown, FeedEvent[]>();
  for (const event of events) {
    const key = getKey(event);
    const group = groups.get(key) ?? [];
    group.push(event);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Revisions with the same SEQUENCE all remain, because none is marked as newer. */
function dropSupersededRevisions(revisions: FeedEvent[]): FeedEvent[] {
  const latestSequence = revisions.reduce((max, event) => Math.max(max, event.sequence), -Infinity);
  return revisions.filter((event) => event.sequence === latestSequence);
}

export function groupSeries(events: FeedEvent[]): Series[] {
  // An event without a UID is its own group.
  return groupEvents(events, (event) => event.uid || event).map((uidEvents) => {
    const currentEvents = groupEvents(
      uidEvents,
      ({ recurrenceId }) => recurrenceId && getInstant(recurrenceId),
    ).flatMap(dropSupersededRevisions);
    return {
      masters: currentEvents.filter((event) => !event.recurrenceId),
      overrides: currentEvents.filter((event) => event.recurrenceId),
    };
  });
}
