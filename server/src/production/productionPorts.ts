import { access, constants } from 'node:fs/promises';

import { createDirectoryPhotoStore } from '../adapters/directoryPhotoStore';
import { createWebhookSender } from '../adapters/webhookSender';
import type { PhotoStore, ServerPorts } from '../core/ports';
import { type Configuration, exitOnUnusableSetting } from './configuration';

async function createPhotoStore(configuration: Configuration): Promise<PhotoStore> {
  if ('photoDirectory' in configuration) {
    // Not created here, so that a mistyped path cannot split the photos over two directories.
    await access(configuration.photoDirectory, constants.W_OK | constants.X_OK).catch((error) =>
      exitOnUnusableSetting('PHOTO_DIRECTORY', error),
    );
    return createDirectoryPhotoStore(configuration.photoDirectory);
  }
  // Loaded on demand, because the AWS SDK is large.
  const { createS3PhotoStore } = await import('../adapters/s3PhotoStore');
  return createS3PhotoStore(configuration.s3);
}

export async function createProductionPorts(configuration: Configuration): Promise<ServerPorts> {
  return {
    databaseUrl: configuration.DATABASE_URL,
    clock: { getNow: () => new Date() },
    sms: createWebhookSender(configuration.SMS_WEBHOOK_URL, configuration.WEBHOOK_SECRET),
    mail: createWebhookSender(configuration.MAIL_WEBHOOK_URL, configuration.WEBHOOK_SECRET),
    push: createWebhookSender(configuration.PUSH_WEBHOOK_URL, configuration.WEBHOOK_SECRET),
    photoStore: await createPhotoStore(configuration),
    settings: {
      secretKey: configuration.SECRET_KEY,
      relaySecret: configuration.RELAY_SECRET,
      relayNumber: configuration.RELAY_NUMBER,
      hotline: configuration.HOTLINE_NUMBER,
      operatorEmail: configuration.OPERATOR_EMAIL,
      companyName: configuration.COMPANY_NAME,
      icpFilingNumber: configuration.ICP_FILING_NUMBER,
      trustedProxies: configuration.TRUSTED_PROXIES,
      logLevel: configuration.LOG_LEVEL,
    },
  };
}
