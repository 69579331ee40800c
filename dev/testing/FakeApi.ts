import type { ApiResult } from '../../src/types/api';
import type { CoachRequest, CoachResponse } from '../../src/types/coach';
import type { AnalysisResponse } from '../../src/types/scan';
import type { AnalyzeRequest, Api } from '../../src/types/services/api';
import type { Network } from '../../src/types/services/device';
import { SAMPLE_ANALYSIS } from '../sampleData/scans';

/** Succeeds while online. A test queues other results with `mockResolvedValueOnce`. */
export class FakeApi implements Api {
  constructor(private readonly network: Network) {}

  readonly analyzePhoto = jest.fn((_request: AnalyzeRequest) =>
    this.respond<AnalysisResponse>(SAMPLE_ANALYSIS),
  );

  readonly askCoach = jest.fn((request: CoachRequest) =>
    this.respond<CoachResponse>({
      reply: `Answer to: ${request.message}`,
      replyKind: 'answer',
      followUpQuestions: [],
    }),
  );

  private async respond<Value>(value: Value): Promise<ApiResult<Value>> {
    const isOnline = await this.network.isOnline();
    return isOnline ? { ok: true, value } : { ok: false, failure: { code: 'OFFLINE' } };
  }
}
