import sql from 'sql-template-tag';
import { expect, it, vi } from 'vitest';
import { generateEmail, PASSWORD } from './support/account-fixtures.js';
import { createTestApp } from './support/test-app.js';

const app = await createTestApp();

/** Drops the connection that first records a finished job. A sequence survives the rollback. */
async function dropFirstJobCompletion() {
  await app.database.executeStatement(sql`CREATE SEQUENCE completion_count`);
  await app.database.executeStatement(sql`
    CREATE FUNCTION drop_first_completion() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      PERFORM pg_terminate_backend(pg_backend_pid()) WHERE nextval('completion_count') = 1;
      RETURN OLD;
    END $$`);
  await app.database.executeStatement(sql`
    CREATE TRIGGER drop_first_completion BEFORE DELETE ON graphile_worker._private_jobs
    FOR EACH ROW EXECUTE FUNCTION drop_first_completion()`);
  await signUp();
  await vi.waitUntil(
    () => app.database.executeStatement(sql`SELECT FROM completion_count WHERE is_called`),
    { timeout: 20_000 },
  );
}

async function signUp() {
  const email = generateEmail();
  await app.anonymousApi.post('/auth/signup', { email, password: PASSWORD });
  return email;
}

it('keeps running jobs after a connection drops while a result is recorded', async () => {
  await dropFirstJobCompletion();

  const email = await signUp();

  await expect.poll(() => app.mailSink.listEmails(email)).toHaveLength(1);
});
