import { onlineManager } from '@tanstack/react-query';
import { createEmitter } from '../services/emitter';
import { createApiError, toApiError, type ApiError } from './ApiError';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;

// Replaced, never mutated: a request compares identities to detect that its session has ended.
let session: { token: string | null } = { token: null };

/** Emits each failure of a request that carried the current token. */
export const requestFailures = createEmitter<ApiError>();

export function configureClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => session.token ?? undefined,
  });
}

/** Also rejects every request in flight, so that none writes into the next session's cache. */
export function setSessionToken(token: string | null): void {
  session = { token };
}

export function getSessionToken(): string | null {
  return session.token;
}

/** Runs `operation`, which sends the session's token. Rejects only with an `ApiError`. */
export async function runInSession<Result>(operation: () => Promise<Result>): Promise<Result> {
  const initialSession = session;
  if (initialSession.token === null) {
    throw createApiError('unauthenticated', 401);
  }
  try {
    const result = await operation();
    if (session === initialSession) {
      return result;
    }
  } catch (cause) {
    if (session === initialSession) {
      const error = toApiError(cause);
      requestFailures.emit(error);
      throw error;
    }
  }
  throw createApiError('unauthenticated', 401);
}

export type ApiRequest<Data> = () => Promise<{ data: Data }>;

/** Calls an operation that needs no session. Rejects only with an `ApiError`. */
export async function callPublicApi<Data>(request: ApiRequest<Data>): Promise<Data> {
  if (!onlineManager.isOnline()) {
    throw createApiError('network');
  }
  try {
    return (await request()).data;
  } catch (cause) {
    throw toApiError(cause);
  }
}

/** Calls an operation as the signed-in account. Rejects only with an `ApiError`. */
export function callApi<Data>(request: ApiRequest<Data>): Promise<Data> {
  return runInSession(() => callPublicApi(request));
}
