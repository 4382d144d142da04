import type { NestExpressApplication } from '@nestjs/platform-express';
import { MEDIA_PATH_PREFIX } from './photo-sizes.js';

/** A photo's files never change, so clients may cache them for good. */
export function serveMedia(app: NestExpressApplication, mediaDirectory: string): void {
  app.useStaticAssets(mediaDirectory, {
    prefix: MEDIA_PATH_PREFIX,
    maxAge: '365d',
    immutable: true,
    index: false,
    redirect: false,
  });
}
