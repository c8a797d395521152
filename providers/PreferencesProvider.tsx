import type { Language } from '@jianglin/contract';
import { useLocales } from 'expo-localization';
import { createContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { i18n } from '@/services/i18n';
import { readPreferences, writePreferences, type Preferences } from '@/services/preferences';
import { useRequiredContext } from './useRequiredContext';

interface PreferencesState extends Preferences {
  /** The language in effect. */
  language: Language;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesState | null>(null);

export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const [deviceLocale] = useLocales();
  const deviceLanguage = deviceLocale.languageCode === 'en' ? 'en' : 'zh';
  const language = preferences?.chosenLanguage ?? deviceLanguage;

  useEffect(() => {
    void readPreferences().then(setPreferences);
  }, []);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  const state = useMemo<PreferencesState | null>(
    () =>
      preferences && {
        ...preferences,
        language,
        updatePreferences(changes) {
          const nextPreferences = { ...preferences, ...changes };
          setPreferences(nextPreferences);
          void writePreferences(nextPreferences);
        },
      },
    [preferences, language],
  );

  return state && <PreferencesContext value={state}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesState {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
