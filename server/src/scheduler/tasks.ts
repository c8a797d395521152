import { deliverMail } from '../notifications/mailOutbox';
import { deliverPushes } from '../notifications/pushOutbox';
import { applyNextOrderDeadline, sendNextOrderReminder } from '../orders/deadlines';
import { expireNextRequest } from '../requests/closing';
import { fanOutNextRequest } from '../requests/fanOut';
import { deleteExpiredUploads } from '../uploads/storage';
import { deleteStaleRows } from './retention';
import type { Task } from './scheduler';

/** Ordered so that one pass also delivers what the earlier tasks queue. */
export const TASKS: Task[] = [
  { name: 'fanOut', intervalMs: 1000, runBatch: fanOutNextRequest },
  { name: 'requestExpiry', intervalMs: 1000, runBatch: expireNextRequest },
  { name: 'orderDeadline', intervalMs: 1000, runBatch: applyNextOrderDeadline },
  { name: 'orderReminder', intervalMs: 10_000, runBatch: sendNextOrderReminder },
  { name: 'push', intervalMs: 1000, runBatch: deliverPushes },
  { name: 'mail', intervalMs: 1000, runBatch: deliverMail },
  { name: 'uploadExpiry', intervalMs: 10_000, runBatch: deleteExpiredUploads },
  { name: 'retention', intervalMs: 3_600_000, runBatch: deleteStaleRows },
];
