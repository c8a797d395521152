import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { requestDraftsSchema, type RequestDraft } from '@/lib/requestDraft';
import { useConfirmation } from '@/providers/DialogProvider';
import { useConnection } from '@/providers/SessionProvider';
import { isUploadedPhoto } from '@/services/photoUpload';
import { useUserFile } from './useUserFile';

interface RequestDrafts {
  isLoaded: boolean;
  drafts: readonly RequestDraft[];
  saveDraft: (draft: RequestDraft) => void;
  /** Also deletes the draft's photos that were not uploaded. */
  deleteDraft: (draftId: string) => void;
}

/** Each unfinished request has its own draft, so starting another never overwrites one. */
export function useRequestDrafts(): RequestDrafts {
  const { userFiles } = useConnection();
  const { isLoaded, value, updateValue } = useUserFile('request-drafts.json', requestDraftsSchema);

  const saveDraft = useCallback(
    (draft: RequestDraft) =>
      updateValue((drafts) => [draft, ...(drafts ?? []).filter(({ id }) => id !== draft.id)]),
    [updateValue],
  );

  const deleteDraft = useCallback(
    (draftId: string) =>
      updateValue((drafts) => {
        const photos = drafts?.find(({ id }) => id === draftId)?.values.photoUrls ?? [];
        for (const photo of photos) {
          if (!isUploadedPhoto(photo)) void userFiles.deleteFile(photo);
        }
        return drafts?.filter(({ id }) => id !== draftId) ?? null;
      }),
    [updateValue, userFiles],
  );

  return { isLoaded, drafts: value ?? [], saveDraft, deleteDraft };
}

export function useDraftDeletionConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('customer.draft.deleteTitle'),
      message: t('customer.draft.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
}
