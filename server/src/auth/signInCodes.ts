import { timingSafeEqual } from 'node:crypto';

import {
  type CodeReceipt,
  type ErrorCode,
  LIMITS,
  type LocalizedText,
  type SignInInput,
} from '@jianglin/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import { type Context, type RequestContext, runInTransaction } from '../core/context';
import { ApiError } from '../core/errors';
import { generateDigits, hashPhone, hashWithSecretKey } from '../core/secrets';
import { countRows } from '../db/expressions';

const CODE_LIFETIME_MINUTES = 5;
const RESEND_INTERVAL_MINUTES = 1;
const MAX_ATTEMPT_COUNT = 5;

type Requester = Record<'phoneHash' | 'ipHash', Buffer>;

interface SendLimit {
  column: keyof Requester;
  maxCount: number;
  windowMinutes: number;
  errorCode: ErrorCode;
}

/** Longest window first, so that a refusal names the limit that lasts longest. */
const SEND_LIMITS: SendLimit[] = [
  { column: 'phoneHash', maxCount: 10, windowMinutes: 24 * 60, errorCode: 'code_day_limit' },
  { column: 'phoneHash', maxCount: 5, windowMinutes: 60, errorCode: 'code_hour_limit' },
  { column: 'ipHash', maxCount: 300, windowMinutes: 60, errorCode: 'code_network_limit' },
  {
    column: 'phoneHash',
    maxCount: 1,
    windowMinutes: RESEND_INTERVAL_MINUTES,
    errorCode: 'code_minute_limit',
  },
];

function hashCode(context: Context, { phone, code }: SignInInput): Buffer {
  return hashWithSecretKey(context, `code:${phone}:${code}`);
}

function createSmsText(code: string): LocalizedText {
  return {
    zh: `【匠邻】验证码 ${code}，${CODE_LIFETIME_MINUTES} 分钟内有效。请勿告诉他人。`,
    en: `[Jianglin] Your code is ${code}. It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
  };
}

async function assertWithinSendLimits({ db, now }: Context, requester: Requester): Promise<void> {
  for (const hash of [requester.phoneHash, requester.ipHash]) {
    await sql`select pg_advisory_xact_lock(${hash.readBigInt64BE()})`.execute(db);
  }
  for (const { column, maxCount, windowMinutes, errorCode } of SEND_LIMITS) {
    const recentCodes = db
      .selectFrom('signInCodes')
      .where(column, '=', requester[column])
      .where('createdAt', '>', subMinutes(now, windowMinutes));
    if ((await countRows(db, recentCodes)) >= maxCount) throw new ApiError(errorCode, 'phone');
  }
}

export async function sendSignInCode(
  context: RequestContext,
  phone: string,
  ipAddress: string,
): Promise<CodeReceipt> {
  const id = createId();
  const code = generateDigits(LIMITS.signInCodeLength);
  const requester = {
    phoneHash: hashPhone(context, phone),
    ipHash: hashWithSecretKey(context, `ip:${ipAddress}`),
  };

  await runInTransaction(context, async (transactionContext) => {
    await assertWithinSendLimits(transactionContext, requester);
    await transactionContext.db
      .insertInto('signInCodes')
      .values({
        id,
        ...requester,
        codeHash: hashCode(context, { phone, code }),
        createdAt: context.now,
      })
      .execute();
  });

  try {
    await context.ports.sms.send({
      to: phone,
      template: 'sign_in_code',
      params: { code, minutes: String(CODE_LIFETIME_MINUTES) },
      text: createSmsText(code)[context.language],
    });
  } catch (cause) {
    // The limits count rows, so deleting this one returns the allowance.
    await context.db.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw new ApiError('sms_failed', 'phone', { cause });
  }
  return {
    retryAfterSeconds: RESEND_INTERVAL_MINUTES * 60,
    expiresInSeconds: CODE_LIFETIME_MINUTES * 60,
  };
}

/**
 * Counts an attempt on the number's latest code, and uses the code up when it matches. A
 * mismatch is returned rather than thrown, so that the caller commits the attempt.
 */
export async function consumeSignInCode(
  context: Context,
  input: SignInInput,
): Promise<{ isMatch: boolean }> {
  const { db, now } = context;
  const latestCode = await db
    .selectFrom('signInCodes')
    .select(['id', 'codeHash', 'attemptCount', 'isUsed'])
    .where('phoneHash', '=', hashPhone(context, input.phone))
    .where('createdAt', '>', subMinutes(now, CODE_LIFETIME_MINUTES))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!latestCode || latestCode.isUsed || latestCode.attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new ApiError('code_expired', 'code');
  }

  const isMatch = timingSafeEqual(latestCode.codeHash, hashCode(context, input));
  await db
    .updateTable('signInCodes')
    .set({ attemptCount: latestCode.attemptCount + 1, isUsed: isMatch })
    .where('id', '=', latestCode.id)
    .execute();
  return { isMatch };
}
