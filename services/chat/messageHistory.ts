import type { ChatMessage, Page } from '@jianglin/contract';

export interface MessageHistory {
  /** Unique and ascending by `sequence`. */
  messages: ChatMessage[];
  /** `messages` has no gap up to this sequence. Null until a page has come from the server. */
  syncedSequence: number | null;
  /** Fetches the page before `messages`; null when there is none. */
  olderCursor: string | null;
}

/** `run` is ascending with no gaps, and replaces the messages that it overlaps. */
function mergeRun(messages: ChatMessage[], run: ChatMessage[]): ChatMessage[] {
  const [firstMessage] = run;
  if (!firstMessage) return messages;
  return [
    ...messages.filter(({ sequence }) => sequence < firstMessage.sequence),
    ...run,
    ...messages.filter(({ sequence }) => sequence >= firstMessage.sequence + run.length),
  ];
}

function advanceSequence(messages: ChatMessage[], syncedSequence: number): number {
  let lastSequence = syncedSequence;
  for (const { sequence } of messages) {
    if (sequence === lastSequence + 1) lastSequence = sequence;
  }
  return lastSequence;
}

export function addMessage(history: MessageHistory, message: ChatMessage): MessageHistory {
  const { syncedSequence, olderCursor } = history;
  const messages = mergeRun(history.messages, [message]);
  return {
    messages,
    syncedSequence: syncedSequence === null ? null : advanceSequence(messages, syncedSequence),
    olderCursor,
  };
}

/**
 * When `page` does not reach back to the synced messages, the history restarts from it. A gap of
 * any length thus costs one request, and paging back reads the rest.
 */
export function addLatestPage(history: MessageHistory, page: Page<ChatMessage>): MessageHistory {
  const run = [...page.items].reverse();
  const precedingSequence = (run[0]?.sequence ?? 1) - 1;
  const isContiguous =
    history.syncedSequence !== null && history.syncedSequence >= precedingSequence;
  const retainedMessages = isContiguous
    ? history.messages
    : history.messages.filter(({ sequence }) => sequence > precedingSequence);
  const messages = mergeRun(retainedMessages, run);
  return {
    messages,
    syncedSequence: advanceSequence(messages, precedingSequence),
    olderCursor: isContiguous ? history.olderCursor : page.nextCursor,
  };
}

export function addOlderPage(history: MessageHistory, page: Page<ChatMessage>): MessageHistory {
  return {
    messages: mergeRun(history.messages, [...page.items].reverse()),
    syncedSequence: history.syncedSequence,
    olderCursor: page.nextCursor,
  };
}
