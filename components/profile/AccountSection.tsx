import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useExportAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignOut } from '@/hooks/useSignOut';
import { useConfirmation } from '@/providers/DialogProvider';
import { ActionRow } from './ActionRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const exportAccount = useExportAccount();
  const signOut = useSignOut();
  const [isDeletionSheetOpen, setIsDeletionSheetOpen] = useState(false);

  async function handleSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.signOut.question'),
      message: t('profile.signOut.message'),
      confirmLabel: t('profile.signOut.title'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Section title={t('profile.sections.account')}>
      <RowGroup>
        <ListRow
          icon={Ban}
          title={t('profile.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ActionRow
          icon={Download}
          title={t('profile.exportData.title')}
          description={t('profile.exportData.description')}
          isBusy={exportAccount.isPending}
          onPress={exportAccount.mutate}
        />
      </RowGroup>
      <RowGroup>
        <ListRow icon={LogOut} title={t('profile.signOut.title')} onPress={handleSignOut} />
        <ListRow
          icon={UserX}
          title={t('profile.deletion.title')}
          isDestructive
          onPress={() => setIsDeletionSheetOpen(true)}
        />
      </RowGroup>
      <DeleteAccountSheet
        isOpen={isDeletionSheetOpen}
        onClose={() => setIsDeletionSheetOpen(false)}
      />
    </Section>
  );
}
