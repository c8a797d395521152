import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import type { IconComponent } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount } from '@/hooks/useAccount';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useActiveRole } from '@/hooks/useMe';
import { useToast } from '@/providers/ToastProvider';
import { ApiError } from '@/services/api/apiError';

interface ConsequenceListProps {
  title: string;
  icon: IconComponent;
  items: readonly string[];
}

function ConsequenceList({ title, icon, items }: ConsequenceListProps): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="label">{title}</Text>
      {items.map((item) => (
        <InfoRow key={item} icon={icon} text={item} />
      ))}
    </View>
  );
}

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ isOpen, onClose }: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const activeRole = useActiveRole();
  const openTab = useOpenTab();
  const deleteAccount = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [refusalMessage, setRefusalMessage] = useState<string>();

  async function handleDelete(): Promise<void> {
    try {
      await deleteAccount.mutateAsync({});
      showSuccess(t('profile.deletion.done'));
    } catch (error) {
      const hasActiveOrder = error instanceof ApiError && error.code === 'active_order_exists';
      if (hasActiveOrder) setRefusalMessage(error.message);
      else showError(error);
    }
  }

  function handleViewOrders(): void {
    onClose();
    openTab(activeRole === 'worker' ? 'MyJobs' : 'MyRequests');
  }

  function handleClosed(): void {
    setIsAcknowledged(false);
    setRefusalMessage(undefined);
  }

  function renderFooter(): ReactNode {
    if (!refusalMessage) {
      return (
        <ActionButton
          label={t('profile.deletion.submit')}
          variant="destructive"
          isDisabled={!isAcknowledged}
          isBusy={deleteAccount.isPending}
          onPress={handleDelete}
        />
      );
    }
    if (activeRole === 'operator') return <Button label={t('common.done')} onPress={onClose} />;
    return <Button label={t('profile.deletion.viewOrders')} onPress={handleViewOrders} />;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={handleClosed}
      title={t('profile.deletion.title')}
      footer={renderFooter()}
    >
      {refusalMessage ? (
        <Banner
          tone="error"
          title={refusalMessage}
          message={t('profile.deletion.activeOrderHint')}
        />
      ) : (
        <>
          <ConsequenceList
            title={t('profile.deletion.erasedTitle')}
            icon={X}
            items={t('profile.deletion.erased', { returnObjects: true })}
          />
          <ConsequenceList
            title={t('profile.deletion.keptTitle')}
            icon={Check}
            items={t('profile.deletion.kept', { returnObjects: true })}
          />
          <CheckboxRow
            label={t('profile.deletion.acknowledgement')}
            isChecked={isAcknowledged}
            onChange={setIsAcknowledged}
          />
        </>
      )}
    </Sheet>
  );
}
