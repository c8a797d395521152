import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import type { InboxFilter } from '@/hooks/useInbox';
import { useMe } from '@/hooks/useMe';

const FILTERS: InboxFilter[] = ['all', 'unread', 'newJobs', 'quotes', 'orders', 'chat', 'account'];

interface InboxFiltersProps {
  value: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilters({ value, onChange }: InboxFiltersProps): ReactNode {
  const { t } = useTranslation();
  const isWorker = useMe().roles.includes('worker');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('notifications.filterLabel')}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {FILTERS.filter((filter) => isWorker || filter !== 'newJobs').map((filter) => (
        <ChoiceChip
          key={filter}
          label={t(`notifications.filters.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}
