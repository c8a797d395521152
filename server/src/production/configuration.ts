import { z } from 'zod';

import type { S3Settings } from '../adapters/s3PhotoStore';

const EXPECTED_PROXIES = 'comma-separated IP addresses or CIDR ranges of the proxies, or "none"';

function createTextSetting(expected: string, minLength = 1): z.ZodString {
  return z.string(expected).min(minLength, expected);
}

const httpUrlSetting = z.url({ protocol: /^https?$/, error: 'an http(s) URL' });
const portSetting = z.coerce.number('a TCP port').int().min(0).max(65_535);
const secretSetting = createTextSetting('a random secret of at least 32 characters', 32);
const proxyListSchema = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]));

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string('a postgres:// URL').regex(/^postgres(ql)?:\/\//),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SECRET_KEY: secretSetting,
  RELAY_SECRET: secretSetting,
  WEBHOOK_SECRET: z
    .string('"whsec_" followed by at least 24 random bytes in base64')
    .regex(/^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/),
  SMS_WEBHOOK_URL: httpUrlSetting,
  MAIL_WEBHOOK_URL: httpUrlSetting,
  PUSH_WEBHOOK_URL: httpUrlSetting,
  OPERATOR_EMAIL: z.email("the operators' email address"),
  HOTLINE_NUMBER: createTextSetting('the support hotline number'),
  RELAY_NUMBER: createTextSetting('the call relay number'),
  COMPANY_NAME: createTextSetting("the company's legal name"),
  ICP_FILING_NUMBER: createTextSetting('the ICP filing number'),
  // No default: behind an unlisted proxy, every user would share one address's code limit.
  TRUSTED_PROXIES: z
    .string(EXPECTED_PROXIES)
    .transform((list) => (list === 'none' ? [] : list.split(/[\s,]+/).filter(Boolean)))
    .refine((proxies) => proxyListSchema.safeParse(proxies).success, EXPECTED_PROXIES),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSetting.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'debug, info, warn or error')
    .default('info'),
});

const directoryEnvironmentSchema = z
  .object({ PHOTO_DIRECTORY: createTextSetting('a directory for photos, unless S3_BUCKET is set') })
  .transform(({ PHOTO_DIRECTORY }) => ({ photoDirectory: PHOTO_DIRECTORY }));

const s3EnvironmentSchema = z
  .object({
    S3_BUCKET: z.string(),
    S3_ENDPOINT: httpUrlSetting,
    S3_REGION: createTextSetting("the bucket's region"),
    S3_ACCESS_KEY_ID: createTextSetting('an access key id'),
    S3_SECRET_ACCESS_KEY: createTextSetting('a secret access key'),
    S3_FORCE_PATH_STYLE: z.stringbool('true or false').default(false),
  })
  .transform((environment): { s3: S3Settings } => ({
    s3: {
      bucket: environment.S3_BUCKET,
      endpoint: environment.S3_ENDPOINT,
      region: environment.S3_REGION,
      accessKeyId: environment.S3_ACCESS_KEY_ID,
      secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
      forcePathStyle: environment.S3_FORCE_PATH_STYLE,
    },
  }));

export type Configuration = z.output<typeof serverEnvironmentSchema> &
  ({ photoDirectory: string } | { s3: S3Settings });

/** Prints one line for each missing or invalid variable, never its value, and exits. */
export function readEnvironment<Output>(schema: z.ZodType<Output>): Output {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) {
    const name = String(path[0]);
    console.error(`${name} is ${name in variables ? 'invalid' : 'missing'}: expected ${message}`);
  }
  process.exit(1);
}

/** For a setting that is well formed, but names something that the server cannot use. */
export function exitOnUnusableSetting(name: string, error: NodeJS.ErrnoException): never {
  // A failed connection to a host with several addresses has a code and no message.
  console.error(`${name} is unusable: ${error.message || error.code}`);
  process.exit(1);
}

export function readConfiguration(): Configuration {
  const storageSchema = process.env.S3_BUCKET ? s3EnvironmentSchema : directoryEnvironmentSchema;
  return readEnvironment(serverEnvironmentSchema.and(storageSchema));
}
