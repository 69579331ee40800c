import { isAxiosError } from 'axios';

import type { ApiFailure } from '../../types/api';
import { errorResponseSchema } from './schemas';

export function toApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError(error)) {
    return { code: 'INVALID_RESPONSE' };
  }
  if (!error.response) {
    return { code: 'UNREACHABLE' };
  }
  const body = errorResponseSchema.safeParse(error.response.data);
  if (!body.success) {
    return { code: 'INVALID_RESPONSE' };
  }
  return {
    ...body.data,
    retryAfterSeconds: Number(error.response.headers['retry-after']) || undefined,
  };
}
