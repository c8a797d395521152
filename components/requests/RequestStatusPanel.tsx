import { LIMITS, type JobRequest } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatusChip } from '@/components/common/StatusChips';
import { StatusCountdown, StatusPanel } from './StatusPanel';

export function RequestStatusPanel({ request }: { request: JobRequest }): ReactNode {
  const { t } = useTranslation();
  const { status, responseCount, notifiedWorkerCount, order } = request;
  const stage = status === 'open' && responseCount > 0 ? 'quoted' : status;

  function getExplanation(): string {
    if (status !== 'open') {
      return t(`requests.detail.explanation.${status}`, { hours: LIMITS.requestLifetimeHours });
    }
    if (notifiedWorkerCount === null) return t('requests.detail.matching');
    if (notifiedWorkerCount > 0)
      return t('requests.detail.notified', { count: notifiedWorkerCount });
    // A worker who became available after the request was published can quote without a notice.
    if (responseCount > 0) return t('requests.card.quoteCount', { count: responseCount });
    return t('requests.detail.noneNotified');
  }

  return (
    <StatusPanel
      statusChip={<RequestStatusChip status={status} responseCount={responseCount} />}
      headline={t(`requests.detail.headline.${stage}`, { name: order?.counterpartName })}
      paragraphs={[getExplanation()]}
      isMuted={status === 'expired' || status === 'cancelled'}
    >
      {status === 'open' && (
        <StatusCountdown
          deadline={request.expiresAt}
          getText={(duration) => t('requests.detail.expiresIn', { duration })}
        />
      )}
    </StatusPanel>
  );
}
