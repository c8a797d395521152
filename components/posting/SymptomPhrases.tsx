import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Field } from '@/components/ui/Field';
import type { RequestValues } from '@/lib/requestDraft';
import { appendPhrase, removePhrase } from '@/lib/symptomPhrases';
import { usePreferences } from '@/providers/PreferencesProvider';

/** Each chip adds its phrase to the description, or takes it out again. */
export function SymptomPhrases({ phrases }: { phrases: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { setValue, getFieldState } = useFormContext<RequestValues>();
  const description = useWatch<RequestValues, 'description'>({ name: 'description' });
  // In a copy, an edit or a resumed draft, the chips would push the existing text out of view.
  const [wasOpenedBlank] = useState(description === '');
  if (!wasOpenedBlank) return null;

  function togglePhrase(phrase: string): void {
    const editText = description.includes(phrase) ? removePhrase : appendPhrase;
    setValue('description', editText(description, phrase, language), {
      shouldDirty: true,
      shouldValidate: getFieldState('description').invalid,
    });
  }

  return (
    <Field label={t('customer.post.phrases')}>
      <View className="flex-row flex-wrap gap-2">
        {phrases.map((phrase) => (
          <ChoiceChip
            key={phrase}
            role="checkbox"
            label={phrase}
            isSelected={description.includes(phrase)}
            onPress={() => togglePhrase(phrase)}
          />
        ))}
      </View>
    </Field>
  );
}
