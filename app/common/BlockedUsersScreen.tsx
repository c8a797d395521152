import type { Block } from '@jianglin/contract';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import { PagedList } from '@/components/common/PagedList';
import { UnblockButton } from '@/components/moderation/UnblockButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { useBlocks } from '@/hooks/useBlocks';
import { useFormat } from '@/hooks/useFormat';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const blocks = useBlocks();

  function renderBlock(block: Block): ReactNode {
    return (
      <Card isPadded={false}>
        <ListRow
          title={block.displayName}
          description={t('moderation.block.since', { date: formatDate(block.createdAt) })}
          trailing={<UnblockButton key={block.userId} user={block} />}
        />
      </Card>
    );
  }

  return (
    <AppScreen body="fixed" title={t('moderation.block.listTitle')}>
      <PagedList
        query={blocks}
        getKey={(block) => block.userId}
        renderItem={renderBlock}
        empty={
          <EmptyState
            icon={UserX}
            title={t('moderation.block.emptyTitle')}
            message={t('moderation.block.emptyMessage')}
          />
        }
      />
    </AppScreen>
  );
}
