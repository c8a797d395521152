import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { getChatFileName } from '@/services/chat/chatFiles';
import { useUserFile } from './useUserFile';

const SAVE_DELAY_MS = 400;
const draftSchema = z.string();

interface ChatDraft {
  text: string;
  setText: (text: string) => void;
  /** Writes the latest text to the device without waiting for SAVE_DELAY_MS. */
  flushText: () => void;
}

/** The composer's unsent text, kept per order across visits and restarts. */
export function useChatDraft(orderId: string): ChatDraft {
  const { value: storedText, saveValue } = useUserFile(
    getChatFileName('draft', orderId),
    draftSchema,
  );
  const [typedText, setTypedText] = useState<string | null>(null);
  const scheduleSave = useMemo(() => debounce(saveValue, SAVE_DELAY_MS), [saveValue]);

  useEffect(() => () => scheduleSave.flush(), [scheduleSave]);

  return {
    text: typedText ?? storedText ?? '',
    setText(text) {
      setTypedText(text);
      scheduleSave(text || null);
    },
    flushText: scheduleSave.flush,
  };
}
