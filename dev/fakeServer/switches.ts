import type { ServerResponse } from 'node:http';

import type { ApiSchemas } from '../../src/types/api';

interface Switch {
  description: string;
  /** Replaces the canned response. */
  respond?: (response: ServerResponse) => void;
  /** Whether `/coach` still succeeds. */
  isPhotoOnly?: boolean;
}

const RETRY_AFTER_SECONDS = 3600;

export function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function createErrorSwitch(
  status: number,
  error: Omit<ApiSchemas['ErrorResponse'], 'message'>,
): Switch {
  return {
    description: `Status ${status}, ${Object.values(error).join(', ')}`,
    isPhotoOnly: status === 422,
    respond(response: ServerResponse): void {
      if (status === 429 || status === 503) {
        response.setHeader('Retry-After', RETRY_AFTER_SECONDS);
      }
      sendJson(response, status, { ...error, message: 'Requested by a switch of the fake server' });
    },
  };
}

const SWITCH_TABLE = {
  success: { description: 'Canned replies; each scan has the next of the seven shapes' },
  NO_FACE: createErrorSwitch(422, { code: 'NO_FACE' }),
  MULTI_FACE: createErrorSwitch(422, { code: 'MULTI_FACE' }),
  LOW_IMAGE_QUALITY: createErrorSwitch(422, { code: 'LOW_IMAGE_QUALITY', reason: 'too_dark' }),
  RATE_LIMIT: createErrorSwitch(429, { code: 'RATE_LIMIT', limit: 'daily' }),
  500: createErrorSwitch(500, { code: 'INTERNAL' }),
  503: createErrorSwitch(503, { code: 'SERVICE_UNAVAILABLE' }),
  timeout: { description: 'Never answers', respond: () => undefined },
  offline: { description: 'Drops the connection', respond: response => response.destroy() },
} satisfies Record<string, Switch>;

export type SwitchName = `${keyof typeof SWITCH_TABLE}`;

export const SWITCHES: Record<SwitchName, Switch> = SWITCH_TABLE;

export function isSwitchName(name: string): name is SwitchName {
  return Object.hasOwn(SWITCHES, name);
}
