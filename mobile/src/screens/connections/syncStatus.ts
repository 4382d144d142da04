import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { CalendarSource } from '@/services/calendarSourceService';
import { formatCount, joinDetails } from '@/utils/formatText';

export interface SyncSummary {
  state: 'off' | 'failed' | 'syncing' | 'synced';
  text: string;
}

function describeLastSync(lastSyncAt: string, nowMs: number): string {
  const isRecent = nowMs - Date.parse(lastSyncAt) < millisecondsInMinute;
  if (isRecent) return 'Synced just now';
  return `Synced ${formatDistanceStrict(lastSyncAt, nowMs).replace(/minutes?/, 'min')} ago`;
}

export function describeSource(source: CalendarSource, nowMs: number): string {
  if (!source.enabled) return 'Off · Blocks no bookings';
  if (source.isSyncing) return 'Syncing…';
  if (!source.lastSyncAt) return 'Not synced yet';
  return joinDetails(
    describeLastSync(source.lastSyncAt, nowMs),
    formatCount(source.busyTimeCount, 'busy time'),
  );
}

/** `FishingBooker isn’t syncing`, `2 calendars aren’t syncing` */
export function describeFailures(failedSources: CalendarSource[]): string {
  return failedSources.length === 1
    ? `${failedSources[0]?.name} isn’t syncing`
    : `${failedSources.length} calendars aren’t syncing`;
}

/** The schedule is only as fresh as its oldest sync, so that is the one reported. */
export function summarizeSync(sources: CalendarSource[], nowMs: number): SyncSummary {
  const enabledSources = sources.filter((source) => source.enabled);
  if (enabledSources.length === 0) return { state: 'off', text: 'All calendars are off' };
  const failedSources = enabledSources.filter((source) => source.lastError);
  if (failedSources.length > 0) return { state: 'failed', text: describeFailures(failedSources) };
  const [oldestSyncAt] = enabledSources.map((source) => source.lastSyncAt ?? '').sort();
  if (!oldestSyncAt || enabledSources.some((source) => source.isSyncing)) {
    return { state: 'syncing', text: 'Syncing…' };
  }
  return { state: 'synced', text: describeLastSync(oldestSyncAt, nowMs) };
}
