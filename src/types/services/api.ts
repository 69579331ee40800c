import type { ApiResult } from '../api';
import type { CoachRequest, CoachResponse } from '../coach';
import type { AnalysisResponse } from '../scan';

export interface AnalyzeRequest {
  installId: string;
  photoUri: string;
  signal: AbortSignal;
}

/** The Ovalo server. No method rejects: every failure is a result with a code. */
export interface Api {
  analyzePhoto(request: AnalyzeRequest): Promise<ApiResult<AnalysisResponse>>;
  askCoach(request: CoachRequest): Promise<ApiResult<CoachResponse>>;
}
