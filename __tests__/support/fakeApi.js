import {AxiosError} from 'axios';

class ErrorResponse {
  constructor(status, data, headers) {
    Object.assign(this, {status, data, headers});
  }
}

/** A response that never arrives, for first-load and in-progress states. */
export const PENDING_RESPONSE = () => new Promise(() => {});

/** A request that fails without a response, as when the server is unreachable. */
export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');

/** Properties other than `headers`, such as `fields`, go into the body. */
export function buildErrorResponse(status, code, {headers = {}, ...body} = {}) {
  return new ErrorResponse(status, {code, message: code, ...body}, headers);
}

let routes = [];
let requests = [];
let isReachable = true;

/** `route` is a method and a path, in which `:name` matches one segment. */
function matchesRoute(request, route) {
  const pattern = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);
  return pattern.test(`${request.method} ${request.path}`);
}

function parseRequest({method, url, params = {}, data, headers}) {
  return {
    method: method.toUpperCase(),
    path: url,
    // axios leaves null and undefined parameters out of the URL.
    query: Object.fromEntries(
      Object.entries(params).filter(([, value]) => (value ?? null) !== null),
    ),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers,
  };
}

function resolveResponse(request) {
  if (!isReachable) {
    return NETWORK_FAILURE;
  }
  const match = routes.findLast(({route}) => matchesRoute(request, route));
  const response = match ? match.response : PENDING_RESPONSE;
  return typeof response === 'function' ? response(request) : response;
}

/** Replaces axios's transport, so that tests run the real httpClient, services and hooks. */
export const fakeApi = {
  /**
   * Answer `route`, such as 'GET /events/:eventId', with `response`: a body, an error
   * response, NETWORK_FAILURE, or a function of the request that returns one. The latest
   * matching mock applies. A request without a mock stays pending.
   */
  mockRoute(route, response = null) {
    routes.push({route, response});
  },

  /** @returns {{method: string, path: string, query: object, body: any, headers: object}[]} */
  getRequests(route) {
    return requests.filter(request => matchesRoute(request, route));
  },

  setReachable(value) {
    isReachable = value;
  },

  reset() {
    routes = [];
    requests = [];
    isReachable = true;
  },

  async handleRequest(config) {
    const request = parseRequest(config);
    if (isReachable) {
      requests.push(request);
    }
    const result = await resolveResponse(request);
    if (result === NETWORK_FAILURE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (result instanceof ErrorResponse) {
      throw new AxiosError('Request failed', null, config, null, {
        ...result,
        config,
      });
    }
    return {status: 200, data: result, headers: {}, config};
  },
};
