/** @jest-environment node */
import { once } from 'node:events';
import { request as sendRequest, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { analysisResponseSchema, coachResponseSchema } from '../../src/services/api/schemas';
import { FACE_SHAPES } from '../../src/types/scan';
import { createFakeServer } from './createFakeServer';

let server: Server;

beforeEach(async () => {
  server = createFakeServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function post(
  path: string,
  body = '',
  signal?: AbortSignal,
): Promise<{ status?: number; body: string }> {
  const { port } = server.address() as AddressInfo;
  const request = sendRequest({ host: '127.0.0.1', port, path, method: 'POST', signal }).end(body);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return { status: response.statusCode, body: await text(response) };
}

it('answers seven scans with the seven shapes, as the app expects them', async () => {
  const actual = [];
  while (actual.length < FACE_SHAPES.length) {
    actual.push(analysisResponseSchema.parse(JSON.parse((await post('/analyze')).body)).faceShape);
  }

  expect(actual).toEqual(FACE_SHAPES);
});

it.each([
  ['NO_FACE', 422, 'NO_FACE'],
  ['MULTI_FACE', 422, 'MULTI_FACE'],
  ['500', 500, 'INTERNAL'],
])('fails a scan under the %s switch', async (name, expectedStatus, expectedCode) => {
  await post('/switch', `name=${name}`);

  const { status, body } = await post('/analyze');

  expect([status, JSON.parse(body).code]).toEqual([expectedStatus, expectedCode]);
});

it('keeps the coach answering under a switch for photos', async () => {
  await post('/switch', 'name=NO_FACE');

  const { body } = await post('/coach');

  expect(coachResponseSchema.parse(JSON.parse(body)).replyKind).toBe('answer');
});

it('drops the connection under the offline switch', async () => {
  await post('/switch', 'name=offline');

  await expect(post('/coach')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

it('leaves the client to give up under the timeout switch', async () => {
  await post('/switch', 'name=timeout');

  await expect(post('/analyze', '', AbortSignal.timeout(100))).rejects.toMatchObject({
    code: 'ABORT_ERR',
  });
});

it('refuses an unknown switch', async () => {
  expect((await post('/switch', 'name=toString')).status).toBe(400);
});
