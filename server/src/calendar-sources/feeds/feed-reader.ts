import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { AppOptions } from '../../common/config/app-options.js';
import type { BusyPeriod, ImportSettings } from '../busy-period.js';
import { SyncError } from '../sync-error.js';
import { downloadFeed } from './download-feed.js';
import type { ParseResult, ParseTask } from './parse-feed.worker.js';

const PARSE_TIMEOUT_MS = 20_000;

/** Parses feeds in worker threads, so that no feed can block requests or exhaust the main heap. */
@Injectable()
export class FeedReader implements OnApplicationShutdown {
  private readonly pool = new Piscina<ParseTask, ParseResult>({
    filename: new URL('./parse-feed.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });

  constructor(private readonly options: AppOptions) {}

  async listBusyPeriods(url: string, settings: ImportSettings): Promise<BusyPeriod[]> {
    const body = await downloadFeed(url, this.options.calendars);
    const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
    const result = await this.pool.run({ body, settings }, { signal }).catch((error: unknown) => {
      throw signal.aborted ? new SyncError('PARSE_TIMEOUT') : error;
    });
    if (!Array.isArray(result)) throw new SyncError(result.code, result.detail);
    return result;
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
