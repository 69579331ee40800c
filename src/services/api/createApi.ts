import axios from 'axios';
import type { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import type { ApiFailure, ApiResult } from '../../types/api';
import type { Api } from '../../types/services/api';
import type { CrashReporter } from '../../types/services/crashReporter';
import type { Clock, Network } from '../../types/services/device';
import { analysisResponseSchema, coachResponseSchema } from './schemas';
import { toApiFailure } from './toApiFailure';

export interface ApiOptions {
  baseUrl: string;
  clock: Clock;
  crashReporter: CrashReporter;
  network: Network;
  /** Builds the multipart body for the JPEG at `photoUri`. */
  createPhotoForm: (photoUri: string) => Promise<FormData>;
}

interface PostRequest<Value> {
  path: '/analyze' | '/coach';
  installId: string;
  createBody: () => Promise<unknown>;
  responseSchema: z.ZodType<Value>;
  signal?: AbortSignal;
}

const CANCELLED: ApiResult<never> = { ok: false, failure: { code: 'CANCELLED' } };
const TIMEOUT: ApiFailure = { code: 'TIMEOUT' };

export function createApi(options: ApiOptions): Api {
  const { baseUrl, clock, crashReporter, network, createPhotoForm } = options;
  const client = axios.create({
    baseURL: baseUrl,
    // Expo's fetch rejects a `{uri}` form part; React Native's XMLHttpRequest streams the file.
    adapter: 'xhr',
  });

  function recordFailure(path: string, failure: ApiFailure): ApiResult<never> {
    crashReporter.recordFailedCall(`POST ${path}`, failure.code);
    return { ok: false, failure };
  }

  async function post<Value>(request: PostRequest<Value>): Promise<ApiResult<Value>> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    // XMLHttpRequest's own timeout is an idle timeout on iOS, so a slow upload would outlast it.
    const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abort);
    try {
      if (request.signal?.aborted) {
        return CANCELLED;
      }
      if (!(await network.isOnline())) {
        return recordFailure(request.path, { code: 'OFFLINE' });
      }
      const response = await client.post(request.path, await request.createBody(), {
        signal: controller.signal,
        headers: {
          'X-Install-Id': request.installId,
          'X-Utc-Offset-Minutes': -clock.getNow().getTimezoneOffset(),
        },
      });
      return { ok: true, value: request.responseSchema.parse(response.data) };
    } catch (error) {
      if (request.signal?.aborted) {
        return CANCELLED;
      }
      const failure = controller.signal.aborted ? TIMEOUT : toApiFailure(error);
      return recordFailure(request.path, failure);
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abort);
    }
  }

  return {
    analyzePhoto: ({ installId, photoUri, signal }) =>
      post({
        path: '/analyze',
        installId,
        signal,
        createBody: () => createPhotoForm(photoUri),
        responseSchema: analysisResponseSchema,
      }),
    askCoach: request =>
      post({
        path: '/coach',
        installId: request.installId,
        createBody: async () => request,
        responseSchema: coachResponseSchema,
      }),
  };
}
