import { roleInputSchema, type Role } from '@jianglin/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Award from 'lucide-react-native/icons/award';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation, useSwitchRole } from '@/hooks/useAppNavigation';
import { useActiveRole, useAddRole, useMe } from '@/hooks/useMe';
import { playSuccessHaptic } from '@/lib/haptics';
import { useConfirmation } from '@/providers/DialogProvider';
import { useToast } from '@/providers/ToastProvider';
import { ActionRow } from './ActionRow';

const ADDABLE_ROLES = roleInputSchema.shape.role.options;

function AddRoleRow({ roleName }: { roleName: Exclude<Role, 'operator'> }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const switchRole = useSwitchRole();
  const addRole = useAddRole();
  const title = t(`profile.addRole.${roleName}`);

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('profile.addRole.message'),
      confirmLabel: t('profile.addRole.confirm'),
    });
    if (!isConfirmed) return;
    await addRole.mutateAsync({ body: { role: roleName } });
    playSuccessHaptic();
    switchRole(roleName);
    if (roleName === 'worker') navigation.navigate('WorkerOnboarding');
  }

  return (
    <ActionRow
      icon={UserPlus}
      title={title}
      description={t(`profile.roleDescriptions.${roleName}`)}
      isBusy={addRole.isPending}
      onPress={() => handlePress().catch(showError)}
    />
  );
}

/** The active role's own pages, then a row for each role that the user can switch to or add. */
export function RoleRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const switchRole = useSwitchRole();
  const { id: userId, roles, worker } = useMe();
  const activeRole = useActiveRole();
  const otherRoles = roles.filter((role) => role !== activeRole);
  const missingRoles = ADDABLE_ROLES.filter((role) => !roles.includes(role));

  return (
    <RowGroup>
      {activeRole === 'customer' && (
        <ListRow
          icon={MapPin}
          title={t('profile.addresses.title')}
          description={t('profile.addresses.description')}
          onPress={() => navigation.navigate('Addresses')}
        />
      )}
      {activeRole === 'worker' && (
        <ListRow
          icon={IdCard}
          title={t('profile.workerProfile.title')}
          description={t(`profile.workerProfile.${worker ? 'description' : 'missing'}`)}
          onPress={() => navigation.navigate('WorkerOnboarding')}
        />
      )}
      {activeRole === 'worker' && worker?.verification === 'verified' && (
        <ListRow
          icon={Star}
          title={t('profile.workerPage.title')}
          description={t('profile.workerPage.description')}
          onPress={() => navigation.navigate('WorkerDetail', { userId })}
        />
      )}
      {activeRole === 'worker' && worker && (
        <ListRow
          icon={Award}
          title={t('profile.certificates.title')}
          description={t('profile.certificates.description')}
          onPress={() => navigation.navigate('Certificates')}
        />
      )}
      {activeRole === 'operator' && (
        <ListRow
          icon={Search}
          title={t('operator.lookup.title')}
          description={t('profile.lookupDescription')}
          onPress={() => navigation.navigate('Lookup')}
        />
      )}
      {otherRoles.map((role) => (
        <ListRow
          key={role}
          icon={ArrowLeftRight}
          title={t(`profile.switchRole.${role}`)}
          description={t(`profile.roleDescriptions.${role}`)}
          onPress={() => switchRole(role)}
        />
      ))}
      {missingRoles.map((role) => (
        <AddRoleRow key={role} roleName={role} />
      ))}
    </RowGroup>
  );
}
