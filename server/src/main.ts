import { ConsoleLogger } from '@nestjs/common';
import { DEFAULT_CALENDAR_OPTIONS } from './calendar-sources/calendar-options.js';
import { loadConfig } from './common/config/app-config.js';
import { exitWithStartupFailure } from './common/errors/startup-error.js';
import { createApp } from './create-app.js';

async function bootstrap(): Promise<void> {
  const config = loadConfig(process.env);
  const app = await createApp(
    { config, rateLimitMultiplier: 1, allowsFraming: false, calendars: DEFAULT_CALENDAR_OPTIONS },
    new ConsoleLogger({ json: true }),
  );
  app.enableShutdownHooks();
  await app.listen(config.port);
}

await bootstrap().catch(exitWithStartupFailure);
