import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database.js';
import type { JobDefinition } from './job-definition.js';

@Injectable()
export class JobQueue {
  constructor(private readonly database: Database) {}

  /** Inside a transaction, the job exists only if that transaction commits. */
  enqueueJob<Payload>(
    job: JobDefinition<Payload>,
    payload: NoInfer<Payload>,
    runAt?: Date,
  ): Promise<void> {
    return this.enqueueJobs(job, [payload], runAt);
  }

  async enqueueJobs<Payload>(
    job: JobDefinition<Payload>,
    payloads: NoInfer<Payload>[],
    runAt?: Date,
  ): Promise<void> {
    if (payloads.length === 0) return;
    const payloadTexts = payloads.map((payload) => JSON.stringify(payload));
    const keys = payloads.map((payload) => job.getKey?.(payload) ?? null);
    await this.database.executeStatement(sql`
      SELECT FROM unnest(${payloadTexts}::text[], ${keys}::text[]) AS spec (payload, key),
        graphile_worker.add_job(
          ${job.name}::text,
          spec.payload::json,
          run_at => ${runAt ?? null}::timestamptz,
          max_attempts => ${job.maxAttempts ?? null}::integer,
          job_key => spec.key
        )`);
  }
}
