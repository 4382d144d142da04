import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database.js';
import type { JobDefinition } from './job-definition.js';

@Injectable()
export class JobQueue {
  constructor(private readonly database: Database) {}

  /** Inside a transaction, the job exists only if that transaction commits. */
  async enqueueJob<Payload>(
    job: JobDefinition<Payload>,
    payload: NoInfer<Payload>,
    runAt?: Date,
  ): Promise<void> {
    await this.database.executeStatement(sql`
      SELECT FROM graphile_worker.add_job(
        ${job.name}::text,
        ${JSON.stringify(payload)}::json,
        run_at => ${runAt ?? null}::timestamptz,
        max_attempts => ${job.maxAttempts ?? null}::integer,
        job_key => ${job.getKey?.(payload) ?? null}::text
      )`);
  }
}
