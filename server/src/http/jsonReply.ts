import type { FastifyReply } from 'fastify';

export function sendSerializedJson(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
