import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { QueryView } from '@/components/common/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { isClientError } from '@/services/api/apiError';
import { ChatSkeleton } from './ChatSkeleton';
import { HistoryStart } from './HistoryStart';
import { MessageList } from './MessageList';

interface ConversationViewProps extends ComponentProps<typeof MessageList> {
  canWrite: boolean;
}

/** The message list, or the loading, empty, error or offline state that replaces it. */
export function ConversationView({ canWrite, ...listProps }: ConversationViewProps): ReactNode {
  const { t } = useTranslation();
  const { conversation } = listProps;
  const { items, syncedSequence, syncError, isSyncing, fetchLatestPage } = conversation;
  if (items.length > 0 && !isClientError(syncError)) return <MessageList {...listProps} />;

  const latestPageQuery = {
    data: syncedSequence ?? undefined,
    error: syncError,
    isFetching: isSyncing,
    refetch: fetchLatestPage,
  };
  return (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      <QueryView query={latestPageQuery} skeleton={<ChatSkeleton />}>
        {() => (
          <>
            <HistoryStart conversation={conversation} />
            <EmptyState
              icon={MessageCircle}
              tone="success"
              title={t(canWrite ? 'chat.empty.title' : 'chat.empty.readOnlyTitle')}
              message={canWrite ? t('chat.empty.message') : undefined}
            />
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}
