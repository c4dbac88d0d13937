import { buildOwnProfile } from './factories/users';

export const EMPTY_PAGE = { items: [], nextCursor: null };

export function buildPage(items) {
  return { items, nextCursor: null };
}

export function buildErrorResponse(status, code) {
  return Response.json({ code, detail: 'test' }, { status });
}

/**
 * Replaces fetch. routes maps 'METHOD /path' to a JSON body, or to a function of the request that
 * returns a body or a Response. Any other request gets a 404. Returns the list of sent requests.
 */
export function installFakeApi(routes = {}) {
  const allRoutes = { 'GET /me/profile': buildOwnProfile(), ...routes };
  const requests = [];
  globalThis.fetch = async request => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const text = await request.text();
    const sentRequest = {
      route,
      params: url.searchParams,
      headers: request.headers,
      body: text.startsWith('{') ? JSON.parse(text) : text,
    };
    requests.push(sentRequest);

    if (!(route in allRoutes)) {
      return buildErrorResponse(404, 'not_found');
    }
    const handler = allRoutes[route];
    const result =
      typeof handler === 'function' ? await handler(sentRequest) : handler;
    return result instanceof Response ? result : Response.json(result ?? null);
  };
  return requests;
}
