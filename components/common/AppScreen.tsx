import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';

interface AppScreenProps extends ComponentProps<typeof Screen> {
  /** Draws the standard header, which has a back button unless `isTab` is set. */
  title?: string;
  headerAction?: ReactNode;
}

export function AppScreen({
  title,
  headerAction,
  banner,
  ...screenProps
}: AppScreenProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const goBack = useGoBack();

  function renderHeader(): ReactNode {
    if (title === undefined) return null;
    if (screenProps.isTab) return <TabHeader title={title} trailing={headerAction} />;
    return <Header title={title} onBack={goBack} action={headerAction} />;
  }

  const banners = (
    <>
      {!isOnline && (
        <Banner tone="warning" icon={WifiOff} message={t('common.offline.banner')} isFullWidth />
      )}
      {banner}
    </>
  );
  return <Screen header={renderHeader()} banner={banners} {...screenProps} />;
}
