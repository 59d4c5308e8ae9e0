import { type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Error as ErrorBody } from '../../src/api/generated';
import { client } from '../../src/api/generated/client.gen';
import { createRefusalError, createResponse, parseTarget } from './adapterMessages';

export interface StubRequest {
  /** Such as "PATCH /faxes/…", without the query. */
  route: string;
  query: Record<string, string>;
  body: unknown;
}

/** Return one from a route to answer with an error. */
export class StubRefusal {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    this.status = status;
    this.body = body;
  }
}

/** Each route's response body, or a function that returns it. `null` is a response without one. */
export type StubRoutes = Record<string, ((request: StubRequest) => unknown) | object | null>;

function toStubRequest(config: InternalAxiosRequestConfig): StubRequest {
  const { route, query } = parseTarget(config);
  const { data } = config;
  return {
    route,
    query: Object.fromEntries(query),
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
}

/**
 * Answers the app's API client from `routes`, and returns the list that records its requests. A
 * sync poll is held, as on an idle server, and any other unlisted route is 404.
 */
export function stubApi(routes: StubRoutes): StubRequest[] {
  const requests: StubRequest[] = [];

  function getResult(request: StubRequest): unknown {
    const isSync = 'since' in request.query;
    const answer = routes[isSync ? 'GET /faxes?since' : request.route];
    if (answer !== undefined) {
      return typeof answer === 'function' ? answer(request) : answer;
    }
    return isSync
      ? new Promise(() => {})
      : new StubRefusal(404, { code: 'not_found', message: `No stub for ${request.route}` });
  }

  const adapter: AxiosAdapter = async config => {
    const request = toStubRequest(config);
    requests.push(request);
    const result = await getResult(request);
    if (result instanceof StubRefusal) {
      throw createRefusalError(config, result.status, result.body);
    }
    return createResponse(config, result ?? undefined);
  };
  client.setConfig({ adapter });
  return requests;
}
