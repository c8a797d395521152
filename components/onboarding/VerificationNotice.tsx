import type { Verification } from '@jianglin/contract';
import FileX from 'lucide-react-native/icons/file-x';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VerificationIllustration } from '@/components/brand/VerificationIllustration';
import { HotlineButton } from '@/components/common/HotlineButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const ARTWORK_BY_STATUS = {
  missing: { icon: IdCard },
  pending: { illustration: <VerificationIllustration /> },
  rejected: { icon: FileX, tone: 'error' },
  suspended: { icon: ShieldAlert, tone: 'error' },
} as const;

interface VerificationNoticeProps {
  /** `missing` means that the worker has not submitted a profile. */
  status: Exclude<Verification, 'verified'> | 'missing';
  reason?: string | null;
}

/** Fills the page with why the worker has no feed, and the next step. */
export function VerificationNotice({ status, reason }: VerificationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <View className="grow justify-center">
        <View>
          <EmptyState
            {...ARTWORK_BY_STATUS[status]}
            title={t(`worker.verification.${status}.title`)}
            message={t(`worker.verification.${status}.message`)}
          />
        </View>
        {reason ? <Banner tone="error" title={t('common.reason.label')} message={reason} /> : null}
      </View>
      {status === 'suspended' ? (
        <HotlineButton variant="primary" />
      ) : (
        <View className="gap-1">
          <Button
            label={t(`worker.verification.${status}.action`)}
            variant={status === 'pending' ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('WorkerOnboarding')}
          />
          <HotlineButton variant="text" size="small" />
        </View>
      )}
    </>
  );
}
