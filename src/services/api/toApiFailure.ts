import { AxiosError, isAxiosError, isCancel } from 'axios';

import type { ApiFailure } from '../../types/api';
import { errorResponseSchema } from './schemas';

export function toApiFailure(error: unknown): ApiFailure {
  if (isCancel(error)) {
    return { code: 'CANCELLED' };
  }
  if (!isAxiosError(error)) {
    return { code: 'INVALID_RESPONSE' };
  }
  if (!error.response) {
    return { code: error.code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'UNREACHABLE' };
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
