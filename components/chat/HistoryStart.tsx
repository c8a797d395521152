import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LiveConversation } from '@/hooks/useChat';
import { colors } from '@/lib/theme';

/** What shows above the oldest loaded message. */
export function HistoryStart({ conversation }: { conversation: LiveConversation }): ReactNode {
  const { t } = useTranslation();
  const { messages, olderCursor, isFetchingOlderPage, fetchOlderPage } = conversation;
  const hasEarlierMessages = (messages[0]?.sequence ?? 1) > 1;

  function renderPagingStatus(): ReactNode {
    if (olderCursor === null) {
      return (
        <Text variant="caption" color="muted" className="text-center">
          {t('chat.earlierWhenOnline')}
        </Text>
      );
    }
    if (isFetchingOlderPage) {
      return <ActivityIndicator aria-label={t('common.ui.loading')} color={colors.sage} />;
    }
    // Scrolling loads pages by itself, except after a failure or when all messages fit the screen.
    return (
      <Button label={t('chat.loadEarlier')} variant="text" size="small" onPress={fetchOlderPage} />
    );
  }

  if (hasEarlierMessages) {
    return (
      <View className="min-h-14 items-center justify-center px-4">{renderPagingStatus()}</View>
    );
  }
  return (
    <View className="flex-row gap-2 px-6 pb-2 pt-4">
      <View className="pt-0.5">
        <Icon icon={ShieldCheck} size={14} color="sage" />
      </View>
      <Text variant="caption" color="muted" className="flex-1">
        {t('chat.notice')}
      </Text>
    </View>
  );
}
