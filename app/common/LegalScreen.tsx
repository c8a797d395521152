import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import { CompanyCard } from '@/components/support/CompanyCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { LEGAL_DOCUMENTS } from '@/data/legal/documents';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/lib/navigation';
import { usePreferences } from '@/providers/PreferencesProvider';

/** Also opens before consent, when no request is made and so `config` is undefined. */
export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { formatDate } = useFormat();
  const goBack = useGoBack();
  const config = useAppConfig().data;
  // A link can carry any text in this parameter.
  const documentName = route.params.document === 'privacy' ? 'privacy' : 'terms';
  const { updatedOn, [language]: text } = LEGAL_DOCUMENTS[documentName];
  return (
    <AppScreen title={t(`support.legal.${documentName}`)}>
      <Card variant="tint" className="gap-2">
        <Text weight="medium" color="sageDark">
          {text.summary}
        </Text>
        <Text variant="caption" color="slate">
          {t('support.legal.updatedOn', { date: formatDate(updatedOn) })}
        </Text>
      </Card>
      {text.sections.map(({ heading, paragraphs }, index) => (
        <Section key={heading} title={`${index + 1}. ${heading}`}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="slate">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      {config && <CompanyCard config={config} />}
      <Button label={t('common.done')} variant="secondary" onPress={goBack} />
    </AppScreen>
  );
}
