// Converts between axios's adapter interface and the two stand-ins for the server.

import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { Error as ErrorBody } from '../../src/api/generated';

/** `route` is the method and path, such as "GET /faxes". */
export function parseTarget({ method = '', url }: InternalAxiosRequestConfig): {
  route: string;
  query: URLSearchParams;
} {
  const { pathname, searchParams } = new URL(url ?? '');
  return { route: `${method.toUpperCase()} ${pathname}`, query: searchParams };
}

export function createResponse(
  config: InternalAxiosRequestConfig,
  data: unknown,
  status = 200,
): AxiosResponse {
  return { config, data, status, statusText: '', headers: {} };
}

export function createRefusalError(
  config: InternalAxiosRequestConfig,
  status: number,
  body: ErrorBody,
): AxiosError {
  const response = createResponse(config, body, status);
  return new AxiosError(body.message, undefined, config, undefined, response);
}
