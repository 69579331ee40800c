import type { components } from './api.generated';

export type ApiSchemas = components['schemas'];

/** The server's error codes, and the failures that only the client can observe. */
export type ApiFailureCode =
  | ApiSchemas['ErrorCode']
  | 'OFFLINE'
  | 'TIMEOUT'
  | 'CANCELLED'
  | 'UNREACHABLE'
  | 'INVALID_RESPONSE';

export interface ApiFailure extends Pick<ApiSchemas['ErrorResponse'], 'reason' | 'limit'> {
  code: ApiFailureCode;
  retryAfterSeconds?: number;
}

export type ApiResult<Value> = { ok: true; value: Value } | { ok: false; failure: ApiFailure };
