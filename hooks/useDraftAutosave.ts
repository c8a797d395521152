import debounce from 'lodash.debounce';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { hasOwnInput, requestValuesSchema } from '@/lib/requestDraft';
import { useRequestDrafts } from './useRequestDrafts';
import type { RequestFormState } from './useRequestForm';

const SAVE_DELAY_MS = 500;
const MAX_SAVE_DELAY_MS = 3000;

/**
 * Saves the form after a pause in typing, when the screen closes and when the app leaves the
 * foreground. Returns the function that deletes the draft and stops saving.
 */
export function useDraftAutosave(
  draftId: string,
  { form, addressMode }: RequestFormState,
): () => void {
  const { saveDraft, deleteDraft } = useRequestDrafts();
  const { subscribe, getValues } = form;
  const isDiscardedRef = useRef(false);

  useEffect(() => {
    function saveForm(): void {
      if (isDiscardedRef.current) return;
      const values = requestValuesSchema.parse(getValues());
      if (hasOwnInput(values, addressMode === 'saved')) saveDraft({ id: draftId, values });
      else deleteDraft(draftId);
    }

    const scheduleSave = debounce(saveForm, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
    const appStateSubscription = AppState.addEventListener('change', () => scheduleSave.flush());
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback({ name }) {
        scheduleSave();
        // An uploaded photo's local file is deleted at once, so the draft must have its URL.
        if (name === 'photoUrls') scheduleSave.flush();
      },
    });
    return () => {
      unsubscribeFromForm();
      appStateSubscription.remove();
      scheduleSave.flush();
    };
  }, [draftId, addressMode, subscribe, getValues, saveDraft, deleteDraft]);

  return () => {
    isDiscardedRef.current = true;
    deleteDraft(draftId);
  };
}
