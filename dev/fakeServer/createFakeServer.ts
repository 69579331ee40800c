import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type { CoachResponse } from '../../src/types/coach';
import { FACE_SHAPES } from '../../src/types/scan';
import { createCannedAnalysis } from '../sampleData/shapes';
import { renderSwitchPage } from './switchPage';
import { isSwitchName, sendJson, SWITCHES, type SwitchName } from './switches';

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', '*'],
  ['Access-Control-Expose-Headers', 'Retry-After'],
]);

const COACH_RESPONSE: CoachResponse = {
  reply: 'Start with one small daily habit, such as sunscreen every morning, and build from there.',
  replyKind: 'answer',
  followUpQuestions: ['Which haircut suits me?', 'Which glasses suit me?'],
};

/** Serves canned results, each scan with the next of the seven shapes, unless a switch is set. */
export function createFakeServer(): Server {
  let switchName: SwitchName = 'success';
  let scanCount = 0;

  function sendAnalysis(response: ServerResponse): void {
    const shape = FACE_SHAPES[scanCount % FACE_SHAPES.length] ?? 'oval';
    scanCount += 1;
    sendJson(response, 200, createCannedAnalysis(shape));
  }

  function setSwitch(name: string, response: ServerResponse): void {
    if (isSwitchName(name)) {
      switchName = name;
      response.writeHead(303, { Location: '/' }).end(`switch=${name}\n`);
    } else {
      const expected = Object.keys(SWITCHES).join(', ');
      response.writeHead(400).end(`Unknown switch: name=${name}, expected one of ${expected}\n`);
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await text(request);
    const { respond, isPhotoOnly } = SWITCHES[switchName];
    response.setHeaders(CORS_HEADERS);
    switch (request.method === 'OPTIONS' ? 'OPTIONS' : `${request.method} ${request.url}`) {
      case 'OPTIONS':
        response.writeHead(204).end();
        return;
      case 'GET /':
        response.writeHead(200, { 'Content-Type': 'text/html' }).end(renderSwitchPage(switchName));
        return;
      case 'GET /healthz':
        return sendJson(response, 200, { modelVersion: 'fake' });
      case 'POST /switch':
        return setSwitch(new URLSearchParams(body).get('name') ?? '', response);
      case 'POST /analyze':
        return (respond ?? sendAnalysis)(response);
      case 'POST /coach':
        return respond && !isPhotoOnly
          ? respond(response)
          : sendJson(response, 200, COACH_RESPONSE);
      default:
        response.writeHead(404).end();
    }
  }

  // Reading the body rejects when the client cancels its upload.
  return createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
}
