import { once } from 'node:events';
import { type IncomingMessage, request as createHttpRequest } from 'node:http';
import { text } from 'node:stream/consumers';

/** Stands in for `fetch`, which Expo's presets replace with a module that needs a phone. */
export async function sendOverHttp(input: RequestInfo | URL, init?: RequestInit) {
  const request = new Request(input, init);
  const options = {
    method: request.method,
    headers: Object.fromEntries(request.headers),
    agent: false,
  };
  const httpRequest = createHttpRequest(request.url, options).end(await request.text());
  const [response] = (await once(httpRequest, 'response')) as [IncomingMessage];
  return new Response((await text(response)) || null, { status: response.statusCode });
}
