import { createContext, useContext } from 'react';

/** Translations of the generic words that the design system shows or announces. */
interface UiLabels {
  back: string;
  close: string;
  clear: string;
  retry: string;
  loading: string;
  required: string;
  increase: string;
  decrease: string;
}

export interface UiSettings {
  labels: UiLabels;
  isLargeText: boolean;
}

export const UiSettingsContext = createContext<UiSettings | null>(null);

export function useUiSettings(): UiSettings {
  const settings = useContext(UiSettingsContext);
  if (!settings) throw new Error('useUiSettings requires a UiSettingsContext ancestor');
  return settings;
}

/** Minimum width and height of a touch target, in points. */
export function useTargetSize(): number {
  return useUiSettings().isLargeText ? 52 : 44;
}
