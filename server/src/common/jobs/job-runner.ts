import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {
  type CronItem,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
  Logger as WorkerLogger,
} from 'graphile-worker';
import type pg from 'pg';
import { AppConfig } from '../config/app-config.js';
import { createPool } from '../database/create-pool.js';
import type { JobAttempt, JobDefinition } from './job-definition.js';

// Jobs mostly wait on other servers, so a stalled one must not hold up the rest.
const CONCURRENCY = 20;
const RESTART_DELAY_MS = 1000;

/** Fetching and completing jobs in batches keeps all workers on about three connections. */
const BATCHING_PRESET = {
  worker: { localQueue: { size: CONCURRENCY + 1 }, completeJobBatchDelay: 0, failJobBatchDelay: 0 },
};

/** Runs queued and scheduled jobs. Handlers register themselves in `onModuleInit`. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly pool: pg.Pool;
  private runner?: Runner;
  private restartTimer?: NodeJS.Timeout;
  private isStopping = false;

  constructor(config: AppConfig) {
    this.pool = createPool(config.databaseUrl, CONCURRENCY, this.logger);
  }

  /** A handler that rejects is retried, so it must be safe to run twice. */
  registerHandler<Payload>(
    job: JobDefinition<Payload>,
    handleJob: (payload: Payload, attempt: JobAttempt) => Promise<void>,
  ): void {
    this.taskList[job.name] = (payload, helpers): Promise<void> =>
      handleJob(payload as Payload, { attemptNumber: helpers.job.attempts });
  }

  /** Runs `handleJob` once per match of `cronPattern` (UTC), whatever the number of processes. */
  registerSchedule(name: string, cronPattern: string, handleJob: () => Promise<void>): void {
    this.taskList[name] = handleJob;
    this.cronItems.push({ task: name, match: cronPattern, options: { maxAttempts: 3 } });
  }

  async onApplicationBootstrap(): Promise<void> {
    this.registerSchedule('unlock_abandoned_jobs', '* * * * *', () => this.unlockAbandonedJobs());
    await this.startRunner();
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    clearTimeout(this.restartTimer);
    await this.runner?.stop();
    await this.pool.end();
  }

  private async startRunner(): Promise<void> {
    this.runner = await run({
      pgPool: this.pool,
      concurrency: CONCURRENCY,
      preset: BATCHING_PRESET,
      noHandleSignals: true,
      taskList: this.taskList,
      parsedCronItems: parseCronItems(this.cronItems),
      logger: new WorkerLogger(() => (level: string, message: string): void => {
        if (level === 'error' || level === 'warning') this.logger.warn(message);
      }),
    });
    // The runner stops itself when a dropped connection keeps it from recording a job's result.
    this.runner.events.once('pool:gracefulShutdown', () => this.scheduleRestart());
  }

  private scheduleRestart(): void {
    if (this.isStopping) return;
    this.runner = undefined;
    this.logger.warn(`The job runner stopped; restarting it in ${RESTART_DELAY_MS} ms`);
    this.restartTimer = setTimeout(() => {
      this.startRunner().catch(() => this.scheduleRestart());
    }, RESTART_DELAY_MS);
  }

  /** Releases the jobs of a killed process, which would otherwise stay locked for four hours. */
  private async unlockAbandonedJobs(): Promise<void> {
    await this.pool.query(`
      SELECT graphile_worker.force_unlock_workers(ARRAY(
        SELECT locked_by FROM graphile_worker.jobs
        GROUP BY locked_by HAVING max(locked_at) < now() - interval '2 minutes'
      ))`);
  }
}
