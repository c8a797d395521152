import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupEditor } from '@/components/catalogue/GroupEditor';
import { TradeSheet, type TradeEditTarget } from '@/components/catalogue/TradeSheet';
import { AppScreen } from '@/components/common/AppScreen';
import { QueryView } from '@/components/common/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton, SkeletonRow } from '@/components/ui/Skeleton';
import { useCatalogue } from '@/hooks/useCatalogue';

const SKELETON = (
  <Skeleton className="gap-7 rounded-xl border border-border p-3.5">
    {Array.from({ length: 6 }, (_, index) => (
      <SkeletonRow key={index} />
    ))}
  </Skeleton>
);

export function CatalogueEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const catalogueQuery = useCatalogue();
  const [editTarget, setEditTarget] = useState<TradeEditTarget>();
  return (
    <AppScreen title={t('common.tabs.CatalogueEditor')} isTab>
      <QueryView query={catalogueQuery} skeleton={SKELETON}>
        {({ groups }) => (
          <RowGroup>
            {groups.map((group) => (
              <GroupEditor key={group.id} group={group} onEdit={setEditTarget} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {editTarget && <TradeSheet {...editTarget} onClosed={() => setEditTarget(undefined)} />}
    </AppScreen>
  );
}
