import { addSeconds } from 'date-fns/addSeconds';
import { type RawBuilder, sql } from 'kysely';

/** Longer than a gateway call may take, so that two processes do not send the same row. */
const LEASE_SECONDS = 8;
const MAX_RETRY_DELAY_SECONDS = 60;

/** A claimed row becomes due again at this time if its process dies while sending. */
export function getLeaseExpiry(now: Date): Date {
  return addSeconds(now, LEASE_SECONDS);
}

/** The delay grows by one second with each failed attempt. */
export function selectRetryTime(now: Date): RawBuilder<Date> {
  return sql`${now}::timestamptz + least(attempt_count, ${MAX_RETRY_DELAY_SECONDS}) * interval '1 second'`;
}
