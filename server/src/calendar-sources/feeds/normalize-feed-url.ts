import { BadRequestError } from '../../common/errors/api-error.js';

/** Accepts a link as people paste it: padded, quoted, with webcal:// or without a scheme. */
export function normalizeFeedUrl(pastedText: string): string {
  const text = pastedText
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^[<"'“](.*)[>"'”]$/, '$1')
    .replace(/^webcals?:\/\/(https?:\/\/)?/i, (_match, scheme?: string) => scheme ?? 'https://');
  const isSchemeOmitted = /^[\w-]+(\.[\w-]+)+(:\d+)?\//.test(text);
  const url = URL.parse(isSchemeOmitted ? `https://${text}` : text);
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') {
    throw new BadRequestError('INVALID_FEED_URL', 'url must be an http, https or webcal URL');
  }
  return url.href;
}
