import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function WorkerCaseLink({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={IdCard}
        title={t('operator.case.openWorker')}
        onPress={() => navigation.navigate('WorkerCase', { userId })}
      />
    </RowGroup>
  );
}
