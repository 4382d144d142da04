import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { createDevOptions } from '../dev/dev-options.js';
import { AppModule } from '../src/app.module.js';
import { resolvePackagePath } from '../src/common/config/resolve-package-path.js';
import { ErrorDto } from '../src/common/dto/error.dto.js';

const description = new DocumentBuilder()
  .setTitle('Skiffbook API')
  .setVersion('1')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addApiKey({ type: 'apiKey', in: 'header', name: 'X-Business-Id' }, 'business')
  .addSecurityRequirements({ bearer: [], business: [] })
  .addGlobalResponse({ status: 'default', description: 'Any failure', type: ErrorDto })
  .build();

// Preview mode instantiates no provider, so it needs no database.
const app = await NestFactory.create(AppModule.register(createDevOptions(process.env)), {
  preview: true,
  logger: ['error'],
});
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(resolvePackagePath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
