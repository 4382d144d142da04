import { type DynamicModule, Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { AccessEvents } from './access/access-events.js';
import { createThrottlerOptions } from './access/rate-limit.js';
import { AppConfig } from './config/app-config.js';
import { AppOptions } from './config/app-options.js';
import { PublicUrls } from './config/public-urls.js';
import { Database } from './database/database.js';
import { JobQueue } from './jobs/job-queue.js';
import { JobRunner } from './jobs/job-runner.js';
import { LocalTimeService } from './time/local-time.service.js';

/** Infrastructure that every feature module can inject. */
@Module({})
export class CommonModule {
  static register(options: AppOptions): DynamicModule {
    const providers = [
      { provide: AppOptions, useValue: options },
      { provide: AppConfig, useValue: options.config },
      AccessEvents,
      Database,
      JobQueue,
      JobRunner,
      LocalTimeService,
      PublicUrls,
    ];
    return {
      module: CommonModule,
      global: true,
      imports: [ThrottlerModule.forRoot(createThrottlerOptions(options.rateLimitMultiplier))],
      providers,
      exports: providers,
    };
  }
}
