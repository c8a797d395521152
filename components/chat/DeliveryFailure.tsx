import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOutboxActions } from '@/hooks/useOutbox';
import { useConfirmation } from '@/providers/DialogProvider';
import type { OutgoingMessage } from '@/services/chat/chatFiles';
import { describeDeliveryError } from '@/services/chat/chatItems';

interface DeliveryFailureProps {
  message: OutgoingMessage;
  errorCode: string;
}

export function DeliveryFailure({ message, errorCode }: DeliveryFailureProps): ReactNode {
  const { t } = useTranslation();
  const { resendMessage, removeMessage } = useOutboxActions();
  const requestConfirmation = useConfirmation();

  async function handleRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.removeTitle'),
      confirmLabel: t('chat.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeMessage(message);
  }

  return (
    <View className="items-end pl-10 pt-1">
      <Text role="alert" variant="caption" color="destructive" className="text-right">
        {t('chat.notSent', { reason: describeDeliveryError(errorCode) })}
      </Text>
      <View className="-mr-3 flex-row">
        <Button
          label={t('chat.remove')}
          variant="destructiveText"
          size="small"
          onPress={handleRemove}
        />
        <Button
          label={t('chat.resend')}
          icon={RotateCw}
          variant="text"
          size="small"
          onPress={() => resendMessage(message)}
        />
      </View>
    </View>
  );
}
