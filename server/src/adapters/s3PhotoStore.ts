import { S3 } from '@aws-sdk/client-s3';

import type { PhotoStore } from '../core/ports';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  forcePathStyle: boolean;
}

export function createS3PhotoStore({
  bucket,
  accessKeyId,
  secretAccessKey,
  ...connection
}: S3Settings): PhotoStore {
  const client = new S3({
    ...connection,
    credentials: { accessKeyId, secretAccessKey },
    // Most S3-compatible stores reject the SDK's default trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: { connectionTimeout: 2000, socketTimeout: 5000 },
  });
  return {
    putObject: async (key, content) => {
      await client.putObject({ Bucket: bucket, Key: key, Body: content });
    },
    getObject: async (key) => {
      const { Body } = await client.getObject({ Bucket: bucket, Key: key });
      if (!Body) throw new Error(`S3 returned no body for key ${key}`);
      return Buffer.from(await Body.transformToByteArray());
    },
    deleteObject: async (key) => {
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
