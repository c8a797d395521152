import { LIST_TABS, type ListTab } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';

interface ListTabsProps {
  value: ListTab;
  onChange: (tab: ListTab) => void;
}

export function ListTabs({ value, onChange }: ListTabsProps): ReactNode {
  const { t } = useTranslation();
  const tabs = LIST_TABS.map((tab) => ({ value: tab, label: t(`requests.tabs.${tab}`) }));
  return <UnderlineTabs tabs={tabs} value={value} onChange={onChange} />;
}
