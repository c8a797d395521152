import { chatMessageSchema, type ChatMessage } from '@jianglin/contract';
import { z } from 'zod';
import { createListFile, type ListFile } from '@/services/jsonFile';
import type { UserFiles } from '@/services/userFiles';

/** Outboxes written by earlier releases must still parse, so a new field needs a default. */
const outgoingMessageSchema = chatMessageSchema.omit({ id: true, sequence: true }).extend({
  /** The photo on the device. `photoUrl` is null until it has been uploaded. */
  photoFileName: z.string().nullable(),
  /** Why delivery failed; null while the message is queued. */
  errorCode: z.string().nullable(),
});
export type OutgoingMessage = z.output<typeof outgoingMessageSchema>;

export function createOutboxFile(userFiles: UserFiles): ListFile<OutgoingMessage> {
  return createListFile(userFiles, 'chat-outbox.json', outgoingMessageSchema);
}

/** `orderId` can come from a link, so anything that could name another path is removed. */
export function getChatFileName(kind: 'history' | 'draft', orderId: string): string {
  return `chat-${kind}-${orderId.replace(/[^\w-]/g, '')}.json`;
}

export function createHistoryFile(userFiles: UserFiles, orderId: string): ListFile<ChatMessage> {
  return createListFile(userFiles, getChatFileName('history', orderId), chatMessageSchema);
}
