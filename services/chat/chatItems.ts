import { ERRORS, getChinaDate, type ChatMessage, type ErrorCode } from '@jianglin/contract';
import { getLanguage, i18n } from '@/services/i18n';
import type { OutgoingMessage } from './chatFiles';

const MAX_RUN_GAP_MS = 5 * 60_000;

/** A bubble: a stored message, or one that is still in the outbox. */
export type ChatItem = ChatMessage | OutgoingMessage;

export function isOutgoing(item: ChatItem): item is OutgoingMessage {
  return !('sequence' in item);
}

/** Stays the same when an outgoing message is stored. */
export function getItemKey({ senderId, clientId }: ChatItem): string {
  return `${senderId}:${clientId}`;
}

/** Returns an upload URL or a local file name. */
export function getItemPhoto(item: ChatItem): string | null {
  return isOutgoing(item) ? item.photoFileName : item.photoUrl;
}

/** A message is in both lists from its broadcast until its acknowledgement, and shows once. */
export function listChatItems(
  messages: ChatMessage[],
  outgoingMessages: OutgoingMessage[],
): ChatItem[] {
  const unstoredMessages = outgoingMessages.filter(
    ({ senderId, clientId }) =>
      !messages.some((message) => message.clientId === clientId && message.senderId === senderId),
  );
  return [...messages, ...unstoredMessages];
}

function isSameDay(earlier: ChatItem, later: ChatItem): boolean {
  return getChinaDate(earlier.createdAt) === getChinaDate(later.createdAt);
}

/** False at an unloaded page's boundary: a date pill there would vanish and shift the list. */
export function isDayStart(item: ChatItem, previousItem: ChatItem | undefined): boolean {
  if (previousItem) return !isSameDay(previousItem, item);
  return isOutgoing(item) || item.sequence === 1;
}

/** A run shows one time and one delivery status, under its last bubble. */
export function isSameRun(earlier: ChatItem, later: ChatItem): boolean {
  const hasFailure = [earlier, later].some((item) => isOutgoing(item) && item.errorCode !== null);
  return (
    !hasFailure &&
    earlier.senderId === later.senderId &&
    isOutgoing(earlier) === isOutgoing(later) &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < MAX_RUN_GAP_MS &&
    isSameDay(earlier, later)
  );
}

function isErrorCode(code: string): code is ErrorCode {
  return code in ERRORS;
}

/** The outbox keeps the code and not the text, so that the reason follows a change of language. */
export function describeDeliveryError(errorCode: string): string {
  if (isErrorCode(errorCode)) return ERRORS[errorCode][getLanguage()];
  const isNetworkError = errorCode === 'timeout' || errorCode === 'unreachable';
  return i18n.t(`common.errors.${isNetworkError ? errorCode : 'unexpected'}`);
}
