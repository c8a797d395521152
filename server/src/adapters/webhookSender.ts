import { createHmac } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

import type { Sender } from '../core/ports';

const WEBHOOK_TIMEOUT_MS = 5000;

/** Sends each message as a signed Standard Webhooks POST. Only a 2xx answer counts as accepted. */
export function createWebhookSender<Message>(url: string, secret: string): Sender<Message> {
  const signer = new Webhook(secret);
  return {
    send: async (message) => {
      const body = JSON.stringify(message);
      // Derived from the body, so that a retry has the same id.
      const webhookId = createHmac('sha256', secret).update(body).digest('hex');
      const timestamp = new Date();
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'webhook-id': webhookId,
          'webhook-timestamp': String(Math.floor(timestamp.getTime() / 1000)),
          'webhook-signature': signer.sign(webhookId, timestamp, body),
        },
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok)
        throw new Error(`Webhook at ${new URL(url).host} answered with status ${response.status}`);
    },
  };
}
