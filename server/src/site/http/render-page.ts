import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';

/** Returns an HTML document. Express sends a string that a handler returns as `text/html`. */
export function renderPage(page: VNode): string {
  return `<!doctype html>${render(page)}`;
}
