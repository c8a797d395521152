import type { RequestInput } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Button } from '@/components/ui/Button';
import { useAppNavigation, useOpenTab } from '@/hooks/useAppNavigation';
import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useDraftDeletionConfirmation } from '@/hooks/useRequestDrafts';
import { useRequestForm } from '@/hooks/useRequestForm';
import { usePublishRequest } from '@/hooks/useRequests';
import type { RequestDraft } from '@/lib/requestDraft';
import { useConfirmation } from '@/providers/DialogProvider';
import { ApiError } from '@/services/api/apiError';
import { RequestForm } from './RequestForm';

interface NewRequestFormProps {
  /** Read on mount only. */
  draft: RequestDraft;
  /** Present when the draft was resumed. Called after the user has deleted it. */
  onStartOver?: () => void;
}

export function NewRequestForm({ draft, onStartOver }: NewRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const requestConfirmation = useConfirmation();
  const confirmDeletion = useDraftDeletionConfirmation();
  const publishRequest = usePublishRequest();
  const state = useRequestForm(draft.values, draft.values.sourceRequestId ? 'oneOff' : 'new');
  const discardDraft = useDraftAutosave(draft.id, state);

  async function reportOpenRequestLimit(message: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('customer.post.limitTitle'),
      message,
      confirmLabel: t('common.tabs.MyRequests'),
      cancelLabel: t('common.ui.close'),
    });
    if (isConfirmed) openTab('MyRequests');
  }

  async function publishDraft(body: RequestInput): Promise<void> {
    const request = await publishRequest.mutateAsync({ body });
    discardDraft();
    state.handleSent(body);
    if (!navigation.isFocused()) return;
    navigation.popTo('Tabs');
    navigation.navigate('RequestDetail', { requestId: request.id });
  }

  function handlePublishError(error: unknown): void {
    if (!(error instanceof ApiError && error.code === 'open_request_limit')) throw error;
    void reportOpenRequestLimit(error.message);
  }

  async function handleStartOver(): Promise<void> {
    if (!(await confirmDeletion())) return;
    discardDraft();
    onStartOver?.();
  }

  return (
    <RequestForm
      state={state}
      title={t('customer.post.title')}
      headerAction={
        onStartOver && (
          <Button
            label={t('customer.draft.startOver')}
            variant="text"
            size="small"
            onPress={handleStartOver}
          />
        )
      }
      footer={
        <ActionButton
          label={t('customer.post.publish')}
          variant="dark"
          size="large"
          isBusy={state.form.formState.isSubmitting}
          onPress={() =>
            state.form.submitForm((body) => publishDraft(body).catch(handlePublishError))
          }
        />
      }
    />
  );
}
