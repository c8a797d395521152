import { lookupInputSchema, ORDER_NUMBER_LENGTH } from '@jianglin/contract';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppScreen } from '@/components/common/AppScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { LookupResults } from '@/components/operator/LookupResults';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import { useContractForm } from '@/hooks/useContractForm';
import { useLookup } from '@/hooks/useLookup';

export function LookupScreen(): ReactNode {
  const { t } = useTranslation();
  const { result, runLookup } = useLookup();
  const form = useContractForm(lookupInputSchema, { query: '' });
  const { isSubmitting } = form.formState;

  function handleSubmit(): Promise<void> {
    return form.submitForm(({ query }) => {
      Keyboard.dismiss();
      return runLookup(query);
    });
  }

  return (
    <AppScreen
      title={t('operator.lookup.title')}
      footer={
        <ActionButton
          label={t('operator.lookup.submit')}
          isBusy={isSubmitting}
          onPress={handleSubmit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="query"
        label={t('operator.lookup.label')}
        hint={t('operator.lookup.hint', { digitCount: ORDER_NUMBER_LENGTH })}
        icon={Search}
        inputMode="tel"
        enterKeyHint="search"
        autoComplete="off"
        autoFocus
        onSubmitEditing={handleSubmit}
      />
      {result ? <LookupResults result={result} /> : isSubmitting && <CardListSkeleton count={2} />}
    </AppScreen>
  );
}
