import type { RequestDetail } from '@jianglin/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCancelRequest } from '@/hooks/useRequests';
import { playSuccessHaptic } from '@/lib/haptics';
import { useConfirmation } from '@/providers/DialogProvider';

export function OpenRequestActions({ request }: { request: RequestDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const cancel = useCancelRequest();

  async function handleCancel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('requests.cancel.title'),
      message: t('requests.cancel.message'),
      confirmLabel: t('requests.cancel.confirm'),
      cancelLabel: t('requests.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed)
      cancel.mutate({ params: { id: request.id } }, { onSuccess: playSuccessHaptic });
  }

  return (
    <View className="gap-2">
      {request.isEditable && (
        <ActionButton
          label={t('requests.detail.edit')}
          icon={Pencil}
          variant="secondary"
          hasOfflineMessage={false}
          onPress={() => navigation.navigate('PostRequest', { editRequestId: request.id })}
        />
      )}
      <ActionButton
        label={t('requests.cancel.action')}
        variant="destructiveText"
        isBusy={cancel.isPending}
        onPress={handleCancel}
      />
    </View>
  );
}
