import { roleInputSchema } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoleCard } from '@/components/auth/RoleCard';
import { BrandMark } from '@/components/brand/BrandMark';
import { AppScreen } from '@/components/common/AppScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAddRole } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { useToast } from '@/providers/ToastProvider';

const ROLES = roleInputSchema.shape.role.options;

export function RoleChoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const navigation = useAppNavigation();
  const addRole = useAddRole();
  const signOut = useSignOut();

  async function chooseRole(role: (typeof ROLES)[number]): Promise<void> {
    await addRole.mutateAsync({ body: { role } });
    if (role === 'worker') navigation.navigate('WorkerOnboarding');
  }

  return (
    <AppScreen contentClassName="gap-6 px-5 pb-4 pt-10">
      <BrandMark size={56} />
      <View className="gap-1">
        <Text role="heading" variant="headline">
          {t('auth.role.title')}
        </Text>
        <Text color="muted">{t('auth.role.message')}</Text>
      </View>
      <View className="gap-4">
        {ROLES.map((role) => (
          <RoleCard
            key={role}
            roleName={role}
            isBusy={addRole.isPending && addRole.variables?.body.role === role}
            isDisabled={addRole.isPending}
            onPress={() => chooseRole(role).catch(showError)}
          />
        ))}
      </View>
      <View className="grow justify-end">
        <Button label={t('auth.role.signOut')} variant="text" size="small" onPress={signOut} />
      </View>
    </AppScreen>
  );
}
