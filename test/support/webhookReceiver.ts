import type { MailMessage, PushDelivery, SmsMessage } from '@jianglin/server/core/ports';
import createFastify from 'fastify';
import { Webhook } from 'standardwebhooks';

/** A gateway on loopback that accepts only correctly signed webhooks. */
export async function startWebhookReceiver(secret: string) {
  const verifier = new Webhook(secret);
  const app = createFastify({ forceCloseConnections: true });
  const receiver = {
    isAvailable: true,
    refusedChannels: [] as string[],
    sms: [] as SmsMessage[],
    mail: [] as MailMessage[],
    push: [] as PushDelivery[][],
    stop: () => app.close(),
  };

  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );
  for (const channel of ['sms', 'mail', 'push'] as const) {
    const messages: unknown[] = receiver[channel];
    app.post<{ Body: string; Headers: Record<string, string> }>(
      `/${channel}`,
      async ({ body, headers }, reply) => {
        if (receiver.isAvailable) messages.push(verifier.verify(body, headers));
        else receiver.refusedChannels.push(channel);
        return reply.code(receiver.isAvailable ? 204 : 503).send();
      },
    );
  }
  return Object.assign(receiver, { url: await app.listen({ host: '127.0.0.1', port: 0 }) });
}
