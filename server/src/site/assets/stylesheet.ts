import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { resolvePackagePath } from '../../common/config/resolve-package-path.js';
import { FONT_DIRECTORY } from './static-assets.js';

const FONT_WEIGHTS = [400, 500, 600, 700];
const STYLES_DIRECTORY = resolvePackagePath('assets/styles');

function readStylesheet(): string {
  const fontFiles = FONT_WEIGHTS.map((weight) => join(FONT_DIRECTORY, `${weight}.css`));
  const styleFiles = readdirSync(STYLES_DIRECTORY)
    .filter((name) => name.endsWith('.css'))
    .sort()
    .map((name) => join(STYLES_DIRECTORY, name));
  return [...fontFiles, ...styleFiles].map((file) => readFileSync(file, 'utf8')).join('\n');
}

/**
 * The font faces and every file of `assets/styles`. Shared rules are in cascade layers, so the
 * unlayered rules of a feature override them in any file order.
 */
export const STYLESHEET = readStylesheet();

/** The content hash lets browsers cache the stylesheet indefinitely. */
export const STYLESHEET_PATH = `/assets/site.css?v=${hash('sha256', STYLESHEET).slice(0, 12)}`;
