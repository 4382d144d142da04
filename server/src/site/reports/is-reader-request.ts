import type { Request } from 'express';
import { isbot } from 'isbot';

/** The app's website preview appends this to its user agent. */
const PREVIEW_USER_AGENT = 'SkiffbookPreview';

/** Whether a person opened the page, and not a crawler, link preview, prefetch or app preview. */
export function isReaderRequest(request: Request): boolean {
  const userAgent = request.get('User-Agent') ?? '';
  const isPreview =
    userAgent.includes(PREVIEW_USER_AGENT) || request.get('Sec-Fetch-Dest') === 'iframe';
  const isPrefetch = request.get('Sec-Purpose') !== undefined;
  return request.method === 'GET' && !isPreview && !isPrefetch && !isbot(userAgent);
}
