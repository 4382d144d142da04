import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { AppModule } from './app.module.js';
import type { AppOptions } from './common/config/app-options.js';
import { runMigrations } from './common/database/run-migrations.js';
import { ApiErrorFilter } from './common/errors/api-error.filter.js';
import { createValidationPipe } from './common/validation/create-validation-pipe.js';
import { serveMedia } from './photos/serve-media.js';
import { serveStaticAssets } from './site/assets/static-assets.js';
import { createSecurityHeaders } from './site/http/create-security-headers.js';
import { renderErrorPage } from './site/layout/error-page.js';

const BODY_LIMIT = '1mb';

/** Migrates the database and builds the application that every entry point runs. */
export async function createApp(
  options: AppOptions,
  logger: LoggerService,
): Promise<NestExpressApplication> {
  await runMigrations(options.config.databaseUrl);
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options), {
    logger,
    bodyParser: false,
    // A payment notification's signature covers the exact bytes of its body.
    rawBody: true,
  });
  app.set('trust proxy', options.config.trustedProxyCount);
  app.set('etag', false);
  app.useSecurityHeaders(createSecurityHeaders(options));
  // A response below the threshold already fits in a connection's first round trip.
  app.use(compression({ level: 1, threshold: '8kb' }));
  serveStaticAssets(app);
  serveMedia(app, options.config.mediaDirectory);
  app.useBodyParser('json', { limit: BODY_LIMIT });
  app.useBodyParser('urlencoded', { limit: BODY_LIMIT, extended: false });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ApiErrorFilter(renderErrorPage));
  return app;
}
