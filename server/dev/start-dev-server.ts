import { ConsoleLogger } from '@nestjs/common';
import { MailDev } from 'maildev';
import { createApp } from '../src/create-app.js';
import { startCalendarServer } from './calendar-server/start-calendar-server.js';
import { startTestCheckout } from './checkout/start-test-checkout.js';
import { createDatabaseIfAbsent } from './databases.js';
import { createDevOptions } from './dev-options.js';
import { getDevPorts } from './dev-ports.js';
import { seedEmptyDatabase } from './seed/seed-database.js';

/** Starts the stand-ins and the server, on a database that is created and seeded once. */
export async function startDevServer(environment: NodeJS.ProcessEnv): Promise<void> {
  const options = createDevOptions(environment);
  const ports = getDevPorts(environment);
  await createDatabaseIfAbsent(options.config.databaseUrl);

  await new MailDev({
    ip: '127.0.0.1',
    smtp: ports.mailSink,
    webIp: '127.0.0.1',
    web: ports.mailInbox,
    hideExtensions: ['STARTTLS'],
    silent: true,
  }).start();
  await startCalendarServer(ports.calendarServer);
  const paymentProvider = await startTestCheckout(options.config.publicUrl, ports);

  const app = await createApp(
    { ...options, paymentProvider },
    new ConsoleLogger({ logLevels: ['warn'] }),
  );
  // The browser preview is served from another origin.
  app.enableCors();
  await app.init();
  await seedEmptyDatabase(app);
  await app.listen(ports.api);
}
