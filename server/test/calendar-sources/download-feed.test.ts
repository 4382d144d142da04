import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { DEFAULT_CALENDAR_OPTIONS } from '../../src/calendar-sources/calendar-options.js';
import { downloadFeed } from '../../src/calendar-sources/feeds/download-feed.js';
import { normalizeFeedUrl } from '../../src/calendar-sources/feeds/normalize-feed-url.js';
import { createStandIn } from './support/calendar-fixtures.js';

const { addRoute, publishFeed, calendarOptions } = await createStandIn();

function getErrorCode(url: string, options = calendarOptions) {
  return downloadFeed(url, options).then(
    () => null,
    (error) => error.code,
  );
}

function addRedirects(targetUrl: string, redirectCount: number): string {
  if (redirectCount === 0) return targetUrl;
  const url = addRoute((_request, response) => response.redirect(targetUrl));
  return addRedirects(url, redirectCount - 1);
}

it.each([
  [403, 'LINK_REFUSED'],
  [404, 'LINK_REFUSED'],
  [429, 'SERVER_ERROR'],
  [503, 'SERVER_ERROR'],
])('reports status %i as %s', async (status, expectedCode) => {
  const url = addRoute((_request, response) => response.sendStatus(status));

  expect(await getErrorCode(url)).toBe(expectedCode);
});

it.each([
  [5, null],
  [6, 'TOO_MANY_REDIRECTS'],
])('reports %i redirects as %s', async (redirectCount, expectedCode) => {
  const url = addRedirects(await publishFeed('feed'), redirectCount);

  expect(await getErrorCode(url)).toBe(expectedCode);
});

it('applies the size limit after decompression', async () => {
  const body = gzipSync(Buffer.alloc(11_000_000));
  const url = addRoute((_request, response) => response.set('Content-Encoding', 'gzip').send(body));

  expect(await getErrorCode(url)).toBe('TOO_LARGE');
});

it('reports a connection that drops inside the body', async () => {
  const url = addRoute((_request, response) => response.write('BEGIN', () => response.destroy()));

  expect(await getErrorCode(url)).toBe('INCOMPLETE');
});

describe('a stalled server times out', () => {
  const options = { ...calendarOptions, downloadTimeoutMs: 200 };

  it('before the headers', async () => {
    const url = addRoute(() => undefined);

    expect(await getErrorCode(url, options)).toBe('TIMEOUT');
  });

  it('inside the body', async () => {
    const url = addRoute((_request, response) => response.write('BEGIN:VCALENDAR'));

    expect(await getErrorCode(url, options)).toBe('TIMEOUT');
  });
});

describe('a loopback address', () => {
  it.each(['127.0.0.1', 'localhost'])('is refused in production as %s', async (host) => {
    const url = (await publishFeed('feed')).replace('127.0.0.1', host);

    expect(await getErrorCode(url, DEFAULT_CALENDAR_OPTIONS)).toBe('PRIVATE_ADDRESS');
  });

  it('is refused after a redirect', async () => {
    // The same stand-in, under a form of its address that allowedFeedAddresses does not list.
    const targetUrl = (await publishFeed('feed')).replace('127.0.0.1', '[::ffff:127.0.0.1]');

    expect(await getErrorCode(addRedirects(targetUrl, 1))).toBe('PRIVATE_ADDRESS');
  });
});

describe('normalizeFeedUrl', () => {
  it.each([
    ' https://charters.test/Sam.ics?key=a%2Fb\n',
    'webcal://charters.test/Sam.ics?key=a%2Fb',
    'Webcals://Charters.test/Sam.ics?key=a%2Fb',
    'webcal://https://charters.test/Sam.ics?key=a%2Fb',
    '<https://charters.test/Sam.ics?key=a%2Fb>',
    '\u200Bcharters.test/Sam.ics?key=a%2Fb',
  ])('accepts %j', (text) => {
    expect(normalizeFeedUrl(text)).toBe('https://charters.test/Sam.ics?key=a%2Fb');
  });

  it.each(['my calendar', 'sam@example.com', 'ftp://charters.test/sam.ics'])(
    'rejects %j',
    (text) => {
      expect(() => normalizeFeedUrl(text)).toThrow('url must be an http, https or webcal URL');
    },
  );
});
