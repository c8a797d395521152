import type { Certificate } from '@jianglin/contract';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddCertificateSheet } from '@/components/certificates/AddCertificateSheet';
import { CertificateCard } from '@/components/certificates/CertificateCard';
import { ActionButton } from '@/components/common/ActionButton';
import { AppScreen } from '@/components/common/AppScreen';
import { PagedList } from '@/components/common/PagedList';
import { NotificationReadMarker } from '@/components/notifications/NotificationReadMarker';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCertificates, useDeleteCertificate } from '@/hooks/useCertificates';
import { useConfirmation } from '@/providers/DialogProvider';

export function CertificatesScreen(): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const certificates = useCertificates();
  const deleteCertificate = useDeleteCertificate();
  const [isAdding, setIsAdding] = useState(false);

  async function handleDelete({ id, kind }: Certificate): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('worker.certificates.removeTitle', { name: t(`worker.certificates.kinds.${kind}`) }),
      message: t('worker.certificates.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCertificate.mutate({ params: { id } });
  }

  return (
    <AppScreen
      body="fixed"
      title={t('worker.certificates.title')}
      footer={
        <ActionButton
          label={t('worker.certificates.add')}
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <NotificationReadMarker screen="certificates" />
      <PagedList
        query={certificates}
        getKey={(certificate) => certificate.id}
        renderItem={(certificate) => (
          <CertificateCard certificate={certificate} onDelete={() => handleDelete(certificate)} />
        )}
        empty={
          <EmptyState
            icon={Award}
            title={t('worker.certificates.emptyTitle')}
            message={t('worker.certificates.emptyMessage')}
          />
        }
      />
      <AddCertificateSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </AppScreen>
  );
}
