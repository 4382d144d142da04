type Handler = (request: Request) => Response | Promise<Response>;

/** Keys are routes such as `GET /trips`. A value is a JSON body, or a function that responds. */
export type StubRoutes = Record<string, object | Handler>;

export function respondWithError(statusCode: number, code: string, details?: object): Handler {
  return () => Response.json({ statusCode, code, message: code, details }, { status: statusCode });
}

/** Replaces `fetch`. A route that is not listed answers 404. */
export function stubApi(routes: StubRoutes) {
  globalThis.fetch = jest.fn(async (input) => {
    const request = input as Request;
    const path = new URL(request.url).pathname.replace('/api/v1', '');
    const route = routes[`${request.method} ${path}`] ?? respondWithError(404, 'NOT_FOUND');
    return typeof route === 'function' ? route(request) : Response.json(route);
  });
}
