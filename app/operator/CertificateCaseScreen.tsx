import type { CertificateCase, CertificateDecision } from '@jianglin/contract';
import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseLayout } from '@/components/operator/CaseLayout';
import type { Decision } from '@/components/operator/DecisionBar';
import { DocumentCard } from '@/components/operator/DocumentCard';
import { WorkerCaseLink } from '@/components/operator/WorkerCaseLink';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useFormat } from '@/hooks/useFormat';
import { useListedCase } from '@/hooks/useListedCase';
import { useCertificateCases, useDecideCertificate } from '@/hooks/useOperator';
import type { ScreenProps } from '@/lib/navigation';
import { createCertificateEntry } from '@/services/operatorQueue';

export function CertificateCaseScreen({ route }: ScreenProps<'CertificateCase'>): ReactNode {
  const { certificateId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const caseQuery = useListedCase(useCertificateCases(), certificateId);
  const decideCertificate = useDecideCertificate();
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);

  function sendDecision(body: CertificateDecision): Promise<unknown> {
    return decideCertificate.mutateAsync({ params: { id: certificateId }, body });
  }

  function listDecisions({ realName: workerName }: CertificateCase): Decision[] {
    return [
      {
        name: 'rejectCertificate',
        workerName,
        sendDecision: (reason) => sendDecision({ status: 'rejected', reason }),
      },
      {
        name: 'approve',
        workerName,
        isDisabled: !isPhotoLoaded,
        sendDecision: () => sendDecision({ status: 'verified', reason: null }),
      },
    ];
  }

  return (
    <CaseLayout
      title={t('operator.certificate.title')}
      query={caseQuery}
      entry={caseQuery.data ? createCertificateEntry(caseQuery.data) : undefined}
      isDecided={caseQuery.isDecided}
      listDecisions={listDecisions}
    >
      {(certificate) => (
        <>
          <DocumentCard
            realName={certificate.realName}
            photoUrl={certificate.photoUrl}
            photoLabel={t('operator.certificate.photo')}
            onPhotoLoad={() => setIsPhotoLoaded(true)}
          />
          <Card className="gap-3">
            <InfoRow
              icon={Award}
              label={t('operator.certificate.kind')}
              text={t(`worker.certificates.kinds.${certificate.kind}`)}
            />
            <InfoRow
              icon={CalendarClock}
              label={t('operator.certificate.expiry')}
              text={formatDate(certificate.expiresOn)}
            />
          </Card>
          <WorkerCaseLink userId={certificate.workerId} />
        </>
      )}
    </CaseLayout>
  );
}
