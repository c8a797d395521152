import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogHost } from '@/components/common/DialogHost';
import { ToastHost } from '@/components/common/ToastHost';
import { Lane } from '@/components/ui/Lane';
import { OverlayProvider } from '@/components/ui/Overlay';
import { useAppFonts } from '@/lib/fonts';
import { UiSettingsContext } from '@/lib/uiSettings';
import { usePreferences } from '@/providers/PreferencesProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

const OVERLAY = (
  <>
    <ToastHost />
    <DialogHost />
  </>
);

export function AppShell(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = usePreferences();
  const hasFonts = useAppFonts();
  const uiSettings = useMemo(
    () => ({ isLargeText, labels: t('common.ui', { returnObjects: true }) }),
    [isLargeText, t],
  );

  useEffect(() => {
    if (hasFonts) SplashScreen.hide();
  }, [hasFonts]);

  if (!hasFonts) return null;
  return (
    <UiSettingsContext value={uiSettings}>
      <StatusBar style="dark" />
      <Lane>
        <OverlayProvider overlay={OVERLAY}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </OverlayProvider>
      </Lane>
    </UiSettingsContext>
  );
}
