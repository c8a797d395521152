import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconWell } from '@/components/ui/IconWell';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTrade } from '@/hooks/useCatalogue';
import { useDraftDeletionConfirmation, useRequestDrafts } from '@/hooks/useRequestDrafts';
import type { RequestDraft } from '@/lib/requestDraft';

function DraftRow({ draft, onDelete }: { draft: RequestDraft; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tradeId, description } = draft.values;
  const summary = [useTrade(tradeId)?.name, description.trim()].filter(Boolean).join(' · ');
  return (
    <Card variant="tint" isPadded={false} className="flex-row items-center pr-1.5">
      <Touchable
        onPress={() => navigation.navigate('PostRequest', { draftId: draft.id })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5"
      >
        <IconWell icon={PencilLine} tone="white" shape="circle" />
        <View className="flex-1">
          <Text variant="label">{t('customer.draft.resume')}</Text>
          {summary !== '' && (
            <Text variant="caption" color="slate" numberOfLines={1}>
              {summary}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        variant="plain"
        label={t('customer.draft.delete')}
        onPress={onDelete}
      />
    </Card>
  );
}

export function DraftList(): ReactNode {
  const { drafts, deleteDraft } = useRequestDrafts();
  const confirmDeletion = useDraftDeletionConfirmation();
  if (drafts.length === 0) return null;

  async function handleDelete(draftId: string): Promise<void> {
    if (await confirmDeletion()) deleteDraft(draftId);
  }

  return (
    <View className="gap-2">
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} onDelete={() => handleDelete(draft.id)} />
      ))}
    </View>
  );
}
