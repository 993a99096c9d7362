import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

/** Where and as whom a request is sent. */
interface ApiConnection {
  apiUrl: string;
  token?: string | null;
}

export const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. `status` is null and `code` is `unreachable` when no reply came: offline or a timeout. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiSchemas['ErrorCode'] | 'unreachable',
    readonly status: number | null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`API request failed with code "${code}" and status ${status}`);
    this.name = 'ApiError';
  }
}

/** True for `unauthorized` and `account_deleted`, which repeating the request cannot fix. */
export function isUnauthorized(error: unknown): error is ApiError & { status: 401 } {
  return error instanceof ApiError && error.status === 401;
}

/** A request for an image gets its error body as bytes. A proxy's reply has no body in our error format. */
function parseErrorBody(body: unknown): Partial<ApiSchemas['Error']> {
  try {
    const isParsed = typeof body === 'object' && body !== null && 'code' in body;
    return isParsed
      ? (body as ApiSchemas['Error'])
      : JSON.parse(String.fromCharCode(...new Uint8Array(body as ArrayBuffer)));
  } catch {
    return {};
  }
}

function createApiError(response: AxiosResponse<unknown> | undefined): ApiError {
  if (!response) return new ApiError('unreachable', null);
  const { code = 'internal_error', retryAfterSeconds } = parseErrorBody(response.data);
  return new ApiError(code, response.status, retryAfterSeconds);
}

/** Sends one request. Rejects with `ApiError` on a failure status, a network failure or the timeout. */
export async function sendRequest<Body>(
  { apiUrl, token }: ApiConnection,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  // On iOS axios's own `timeout` only limits idle time, so an abort bounds the whole request.
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await axios.request<Body>({
      ...config,
      baseURL: apiUrl,
      signal: abortController.signal,
      headers: { ...config.headers, ...(token ? { Authorization: `Bearer ${token}` } : {}) },
    });
  } catch (error) {
    throw isAxiosError(error) ? createApiError(error.response) : error;
  } finally {
    clearTimeout(timer);
  }
}
