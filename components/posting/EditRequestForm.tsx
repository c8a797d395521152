import { ERRORS, type RequestDetail, type RequestInput } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { useAppNavigation, useGoBack } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useEditRequest } from '@/hooks/useRequests';
import { createEditValues } from '@/lib/requestDraft';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useToast } from '@/providers/ToastProvider';
import { RequestForm } from './RequestForm';

/** An edit is not kept as a draft, so leaving with changes asks first. */
export function EditRequestForm({ request }: { request: RequestDetail }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { showSuccess } = useToast();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const editRequest = useEditRequest();
  const state = useRequestForm(createEditValues(request), 'oneOff');
  const { isDirty, isSubmitting } = state.form.formState;
  const releaseGuard = useDiscardGuard(isDirty);
  const refusal =
    request.status === 'open' ? ERRORS.request_has_responses : ERRORS.request_not_open;

  async function saveChanges(body: RequestInput): Promise<void> {
    await editRequest.mutateAsync({ params: { id: request.id }, body });
    releaseGuard();
    state.handleSent(body);
    showSuccess(t('customer.post.saved'));
    if (navigation.isFocused()) goBack();
  }

  const footer = (
    <>
      {!request.isEditable && <Banner tone="warning" message={refusal[language]} />}
      <ActionButton
        label={t('customer.post.save')}
        variant="dark"
        size="large"
        isDisabled={!request.isEditable}
        isBusy={isSubmitting}
        onPress={() => state.form.submitForm(saveChanges)}
      />
    </>
  );
  return (
    <RequestForm
      state={state}
      publishedTradeId={request.tradeId}
      title={t('customer.post.editTitle')}
      footer={footer}
    />
  );
}
