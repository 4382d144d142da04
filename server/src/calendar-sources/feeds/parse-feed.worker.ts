import type { BusyPeriod, ImportSettings } from '../busy-period.js';
import { parseFeed } from '../ical/parse-feed.js';
import { SyncError } from '../sync-error.js';

export interface ParseTask {
  body: Uint8Array;
  settings: ImportSettings;
}

/** A failure is plain data, because an error loses its class and fields between threads. */
export type ParseResult = BusyPeriod[] | Pick<SyncError, 'code' | 'detail'>;

export default function runParseTask({ body, settings }: ParseTask): ParseResult {
  try {
    return parseFeed(new TextDecoder().decode(body), settings);
  } catch (error) {
    if (error instanceof SyncError) return { code: error.code, detail: error.detail };
    throw error;
  }
}
