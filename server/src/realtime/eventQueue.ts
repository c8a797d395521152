import { LIMITS } from '@jianglin/contract';

/** A minute's messages, and as many joins. */
const MAX_PENDING_EVENT_COUNT = 2 * LIMITS.chatMessagesPerMinute;

/**
 * Returns a function that runs one socket's events in arrival order, one at a time. `runEvent`
 * must not reject. When too many are waiting, the queue drops every later event, finishes those it
 * holds and calls `closeConnection`; the client reconnects and resends what was not acknowledged.
 */
export function createEventQueue(
  closeConnection: () => void,
): (runEvent: () => Promise<void>) => void {
  let lastEvent = Promise.resolve();
  let pendingEventCount = 0;
  let hasOverflowed = false;

  return (runEvent) => {
    hasOverflowed ||= pendingEventCount === MAX_PENDING_EVENT_COUNT;
    if (hasOverflowed) return;
    pendingEventCount += 1;
    lastEvent = lastEvent.then(async () => {
      await runEvent();
      pendingEventCount -= 1;
      if (hasOverflowed && pendingEventCount === 0) closeConnection();
    });
  };
}
