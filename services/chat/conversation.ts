import { LIMITS, type ChatMessage } from '@jianglin/contract';
import debounce from 'lodash.debounce';
import { isClientError } from '@/services/api/apiError';
import type { UserFiles } from '@/services/userFiles';
import { createHistoryFile } from './chatFiles';
import { RETRY_DELAY_MS, type ChatTransport } from './chatTransport';
import { addLatestPage, addMessage, addOlderPage, type MessageHistory } from './messageHistory';
import { createStateStore, type ReadableStore } from './stateStore';

const CACHED_MESSAGE_COUNT = 5 * LIMITS.pageSize;

export interface ConversationState extends MessageHistory {
  isSyncing: boolean;
  syncError: Error | null;
  isFetchingOlderPage: boolean;
}

/** The stored messages of one order. */
export interface Conversation extends ReadableStore<ConversationState> {
  /** Keeps the history in step with the server until the returned function is called. */
  openThread: () => () => void;
  fetchLatestPage: () => Promise<void>;
  fetchOlderPage: () => Promise<void>;
  receiveMessage: (message: ChatMessage) => Promise<void>;
}

const INITIAL_STATE: ConversationState = {
  messages: [],
  syncedSequence: null,
  olderCursor: null,
  isSyncing: false,
  syncError: null,
  isFetchingOlderPage: false,
};

export function createConversation(
  transport: ChatTransport,
  userFiles: UserFiles,
  orderId: string,
): Conversation {
  const { getState, setState, subscribe } = createStateStore(INITIAL_STATE);
  const cacheFile = createHistoryFile(userFiles, orderId);
  const cacheLoad = cacheFile.readItems().then((messages) => updateState({ messages }));
  const scheduleJoin = debounce(joinRoom, RETRY_DELAY_MS);
  /** The highest sequence that is known to exist on the server. */
  let serverSequence = 0;
  /** The navigation stack can hold the same chat twice. */
  let openCount = 0;

  function updateState(changes: Partial<ConversationState>): void {
    setState({ ...getState(), ...changes });
  }

  function saveHistory(history: MessageHistory): void {
    updateState(history);
    // The server has every message, so a failed write costs only the offline copy.
    void Promise.allSettled([cacheFile.writeItems(history.messages.slice(-CACHED_MESSAGE_COUNT))]);
  }

  async function syncToSequence(sequence: number): Promise<void> {
    serverSequence = Math.max(serverSequence, sequence);
    const { syncedSequence } = getState();
    const isBehind = syncedSequence === null || syncedSequence < serverSequence;
    if (isBehind && openCount > 0) await fetchLatestPage();
  }

  async function fetchLatestPage(): Promise<void> {
    if (getState().isSyncing) return;
    const requestedSequence = serverSequence;
    updateState({ isSyncing: true });
    try {
      const [page] = await Promise.all([transport.fetchPage(orderId), cacheLoad]);
      saveHistory(addLatestPage(getState(), page));
      updateState({ isSyncing: false, syncError: null });
    } catch (error) {
      const syncError = error instanceof Error ? error : new Error(String(error));
      updateState({ isSyncing: false, syncError });
      if (!isClientError(error)) scheduleJoin();
      return;
    }
    // The page can predate a message that was announced while it was in flight.
    if (serverSequence > requestedSequence) await syncToSequence(serverSequence);
  }

  async function fetchOlderPage(): Promise<void> {
    const { olderCursor, isFetchingOlderPage } = getState();
    if (olderCursor === null || isFetchingOlderPage) return;
    updateState({ isFetchingOlderPage: true });
    // A failure leaves `olderCursor` as it was, so the screen offers the same page again.
    const page = await transport.fetchPage(orderId, olderCursor).catch(() => null);
    // If the history restarted meanwhile, this page no longer adjoins it.
    if (page && getState().olderCursor === olderCursor) updateState(addOlderPage(getState(), page));
    updateState({ isFetchingOlderPage: false });
  }

  async function joinRoom(): Promise<void> {
    if (openCount === 0 || !transport.isConnected()) return;
    try {
      await syncToSequence((await transport.joinRoom(orderId)).lastSequence);
    } catch (error) {
      if (!isClientError(error)) scheduleJoin();
    }
  }

  async function receiveMessage(message: ChatMessage): Promise<void> {
    if (message.orderId !== orderId) return;
    await cacheLoad;
    saveHistory(addMessage(getState(), message));
    void syncToSequence(message.sequence);
  }

  function openThread(): () => void {
    openCount += 1;
    const removeConnectionListener = transport.onConnectionChange(joinRoom);
    const removeMessageListener = transport.onMessage(receiveMessage);
    // In parallel, so that the first page takes one round trip.
    void fetchLatestPage();
    void joinRoom();

    return () => {
      removeConnectionListener();
      removeMessageListener();
      openCount -= 1;
      if (openCount > 0) return;
      scheduleJoin.cancel();
      // What remains is a cache: the next visit reads it again, and so sees erased messages.
      setState({ ...INITIAL_STATE, messages: getState().messages.slice(-CACHED_MESSAGE_COUNT) });
    };
  }

  return { getState, subscribe, openThread, fetchLatestPage, fetchOlderPage, receiveMessage };
}
