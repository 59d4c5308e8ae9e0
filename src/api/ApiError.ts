import { isAxiosError } from 'axios';
import { DownloadError } from '../services';
import type { ErrorCode } from './generated';
import { zError } from './generated/zod.gen';

export type ApiErrorCode = ErrorCode | 'network';

const DEFAULT_MESSAGES = {
  network: "Can't reach Faxroom. Check your connection and try again.",
  unauthenticated: 'Your session has ended. Please sign in again.',
  subscription_required: 'Your team needs a subscription to do that.',
  forbidden: "You don't have permission to do that.",
  not_found: 'That is no longer available.',
  too_large: 'That is too large to send.',
  unreadable_document: "This page couldn't be read.",
  rate_limited: 'Too many tries. Wait a moment and try again.',
  unavailable: 'Faxroom is having trouble. Try again in a moment.',
  internal: 'Something went wrong. Please try again.',
} satisfies Partial<Record<ApiErrorCode, string>>;

type DefaultCode = keyof typeof DEFAULT_MESSAGES;

const CODES_BY_STATUS: Record<number, DefaultCode> = {
  401: 'unauthenticated',
  402: 'subscription_required',
  403: 'forbidden',
  404: 'not_found',
  408: 'network',
  413: 'too_large',
  422: 'unreadable_document',
  429: 'rate_limited',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

interface ApiErrorFields {
  code: ApiErrorCode;
  message: string;
  field?: string;
  status?: number;
}

/** The error of every query and mutation. `message` is written for the user. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The request field at fault. */
  readonly field?: string;
  /** The HTTP status, absent when no valid response arrived. */
  readonly status?: number;
  readonly isNetworkError: boolean;
  /** True for a 4xx status other than 408 and 429: the same request would fail again. */
  readonly isRefusal: boolean;

  constructor({ code, message, field, status }: ApiErrorFields) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.status = status;
    this.isNetworkError = code === 'network';
    this.isRefusal =
      status !== undefined && status >= 400 && status < 500 && status !== 408 && status !== 429;
  }
}

export function createApiError(code: DefaultCode, status?: number): ApiError {
  return new ApiError({ code, message: DEFAULT_MESSAGES[code], status });
}

function createStatusError(status: number | undefined): ApiError {
  const code = status === undefined ? 'network' : (CODES_BY_STATUS[status] ?? 'internal');
  return createApiError(code, status);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof DownloadError) {
    return createStatusError(error.status ?? undefined);
  }
  if (!isAxiosError(error)) {
    return createApiError('internal');
  }
  const status = error.response?.status;
  const body = zError.safeParse(error.response?.data);
  return body.success ? new ApiError({ ...body.data, status }) : createStatusError(status);
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}
