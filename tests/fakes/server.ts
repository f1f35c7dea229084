import axios, { AxiosError } from 'axios';

class FailureResponse {
  constructor(
    public status: number,
    public data: unknown,
    public headers: object,
  ) {}
}

/** A response value for `installFakeServer` that answers with a problem document. */
export function createProblem(status, code, { headers = {}, ...members } = {}) {
  return new FailureResponse(status, { status, code, ...members }, headers);
}

/**
 * Replaces the axios transport, so that no request leaves the process. `routes` maps "GET /path" to
 * a response body, or to a function of the request that returns one. Any other request fails with a
 * network error. Tests can change `routes` later and inspect `requests`.
 */
export function installFakeServer(routes = {}) {
  const requests = [];
  axios.defaults.adapter = async config => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      headers: config.headers,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const handler = routes[request.route];
    if (handler === undefined) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result instanceof FailureResponse) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...result,
        config,
      });
    }
    return { status: 200, statusText: 'OK', headers: {}, config, data: JSON.stringify(result) };
  };
  return { routes, requests };
}
