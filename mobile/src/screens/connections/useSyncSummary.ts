import { useNow } from '@/hooks/useNow';
import { useCalendarSources } from '@/services/calendarSourceService';
import { summarizeSync } from './syncStatus';

/** One line on the state of the user's calendars, or undefined if they have none. */
export function useSyncSummary(): string | undefined {
  const { data: sources = [] } = useCalendarSources();
  const nowMs = useNow();
  return sources.length > 0 ? summarizeSync(sources, nowMs).text : undefined;
}
