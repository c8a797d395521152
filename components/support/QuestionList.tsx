import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Accordion } from '@/components/ui/Accordion';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useActiveRole } from '@/hooks/useMe';
import { searchQuestions } from '@/lib/search/questionSearch';
import { usePreferences } from '@/providers/PreferencesProvider';

export function QuestionList({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const questions = searchQuestions(searchText, useActiveRole());
  if (questions.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('support.noMatch.title')}
        message={t('support.noMatch.message')}
      />
    );
  }
  return (
    <Section title={t('support.questions')}>
      <RowGroup>
        {questions.map(({ question, answer }) => (
          <Accordion key={question.en} title={question[language]}>
            <Text color="slate">{answer[language]}</Text>
          </Accordion>
        ))}
      </RowGroup>
    </Section>
  );
}
