import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import { HotlineCard } from '@/components/support/HotlineCard';
import { QuestionList } from '@/components/support/QuestionList';
import { Banner } from '@/components/ui/Banner';
import { SearchField } from '@/components/ui/SearchField';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  // During a search the hotline moves under the results, so that they stay above the keyboard.
  const isSearching = searchText.trim() !== '';
  return (
    <AppScreen title={t('support.title')}>
      <SearchField label={t('support.search')} value={searchText} onChangeText={setSearchText} />
      {!isSearching && <HotlineCard />}
      <QuestionList searchText={searchText} />
      {isSearching && <HotlineCard />}
      <Banner tone="warning" message={t('support.emergency')} />
    </AppScreen>
  );
}
