import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import { NotificationBell } from '@/components/common/NotificationBell';
import { AccountSection } from '@/components/profile/AccountSection';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { RoleRows } from '@/components/profile/RoleRows';
import { SettingsSection } from '@/components/profile/SettingsSection';
import { SupportSection } from '@/components/profile/SupportSection';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('common.tabs.Profile')} isTab headerAction={<NotificationBell />}>
      <ProfileHero />
      <RoleRows />
      <SettingsSection />
      <SupportSection />
      <AccountSection />
    </AppScreen>
  );
}
