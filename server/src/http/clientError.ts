import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ConnectionError, FastifyInstance } from 'fastify';

import { ApiError } from '../core/errors';
import { createErrorResponse } from './errorResponse';

/** Answers a request that Node's HTTP parser refused, whose language is therefore unknown. */
export function handleClientError(
  this: FastifyInstance,
  error: ConnectionError,
  socket: Socket,
): void {
  const code = error.code === 'HPE_HEADER_OVERFLOW' ? 'headers_too_large' : 'malformed_request';
  const { status, body } = createErrorResponse(new ApiError(code), 'zh', this.log);
  const json = JSON.stringify(body);
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(json)}`,
    '',
    json,
  ];
  if (socket.writable) socket.write(lines.join('\r\n'));
  socket.destroy();
}
