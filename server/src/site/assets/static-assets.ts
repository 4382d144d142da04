import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { resolvePackagePath } from '../../common/config/resolve-package-path.js';
import type { CoverScene } from '../../trips/dto/trip.dto.js';

const ART_PATH = '/assets/art';

export const LOGO_PATH = `${ART_PATH}/logo.svg`;
export const TOUCH_ICON_PATH = `${ART_PATH}/logo.png`;

export const FONT_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@fontsource/poppins/400.css'),
);

export function getScenePath(scene: CoverScene): string {
  return `${ART_PATH}/${scene}.svg`;
}

/** Returns a JPEG of 1200 by 630 pixels: link previews cannot show SVG. */
export function getScenePreviewPath(scene: CoverScene): string {
  return `${ART_PATH}/${scene}.jpg`;
}

export function serveStaticAssets(app: NestExpressApplication): void {
  const options = { maxAge: '30d', index: false, redirect: false };
  app.useStaticAssets(resolvePackagePath('assets/art'), { ...options, prefix: ART_PATH });
  // The font package's rules refer to `./files/`, relative to the stylesheet.
  app.useStaticAssets(join(FONT_DIRECTORY, 'files'), { ...options, prefix: '/assets/files' });
}
