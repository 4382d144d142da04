import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import type pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { AppConfig } from '../config/app-config.js';
import { createPool } from './create-pool.js';
import { rowTypes } from './row-types.js';

export const POOL_SIZE = 10;

interface Transaction {
  client: pg.PoolClient;
  commitCallbacks: (() => void)[];
}

/** Runs parameterised SQL. A query made inside `runInTransaction` joins that transaction. */
@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly pool: pg.Pool;
  private readonly transactionStorage = new AsyncLocalStorage<Transaction>();
  private readonly statementNames = new Map<string, string>();

  constructor(config: AppConfig) {
    this.pool = createPool(config.databaseUrl, POOL_SIZE, this.logger);
  }

  async queryRows<Row extends pg.QueryResultRow>(statement: Sql): Promise<Row[]> {
    return (await this.runStatement<Row>(statement)).rows;
  }

  async queryOptionalRow<Row extends pg.QueryResultRow>(statement: Sql): Promise<Row | undefined> {
    return (await this.runStatement<Row>(statement)).rows[0];
  }

  /** For a statement that always returns a row. */
  async queryRow<Row extends pg.QueryResultRow>(statement: Sql): Promise<Row> {
    const row = await this.queryOptionalRow<Row>(statement);
    if (!row) throw new Error(`Statement returned no row: ${statement.text}`);
    return row;
  }

  /** Returns the count of affected rows. */
  async executeStatement(statement: Sql): Promise<number> {
    return (await this.runStatement(statement)).rowCount ?? 0;
  }

  /** Commits when `work` resolves and rolls back when it rejects. A nested call joins the outer. */
  async runInTransaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.transactionStorage.getStore()) return work();

    const client = await this.pool.connect();
    const transaction: Transaction = { client, commitCallbacks: [] };
    try {
      await client.query('BEGIN');
      const result = await this.transactionStorage.run(transaction, work);
      await client.query('COMMIT');
      for (const callback of transaction.commitCallbacks) callback();
      return result;
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    } finally {
      client.release();
    }
  }

  /** Starts `work` once the current transaction commits, or now without one. A failure is logged. */
  runAfterCommit(work: () => unknown): void {
    const startWork = (): void => {
      Promise.resolve()
        .then(work)
        .catch((error: unknown) => this.logger.warn(`Work after commit failed: ${String(error)}`));
    };
    const transaction = this.transactionStorage.getStore();
    if (transaction) transaction.commitCallbacks.push(startWork);
    else startWork();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private runStatement<Row extends pg.QueryResultRow>({
    text,
    values,
  }: Sql): Promise<pg.QueryResult<Row>> {
    const executor = this.transactionStorage.getStore()?.client ?? this.pool;
    return executor.query<Row>({
      name: this.getStatementName(text),
      text,
      values,
      types: rowTypes,
    });
  }

  /** A named statement is parsed once per connection, and PostgreSQL can reuse its plan. */
  private getStatementName(text: string): string {
    const name = this.statementNames.get(text) ?? `statement_${this.statementNames.size}`;
    this.statementNames.set(text, name);
    return name;
  }
}
