import type { JobResponse, OrderStatus, RequestStatus, Verification } from '@jianglin/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import type { Tone } from '@/lib/theme';

type ResponseStatus = JobResponse['status'];
type Status = RequestStatus | 'quoted' | OrderStatus | ResponseStatus | Verification;

const STATUS_TONES: Record<Status, Tone> = {
  open: 'pending',
  pending: 'pending',
  quoted: 'quoted',
  active: 'quoted',
  assigned: 'active',
  in_progress: 'active',
  awaiting_confirmation: 'attention',
  chosen: 'success',
  completed: 'success',
  verified: 'success',
  disputed: 'error',
  rejected: 'error',
  suspended: 'error',
  cancelled: 'neutral',
  expired: 'neutral',
  withdrawn: 'neutral',
  declined: 'neutral',
};

interface RequestStatusChipProps {
  status: RequestStatus;
  /** An open request with responses reads "Quoted". */
  responseCount?: number;
}

export function RequestStatusChip({
  status,
  responseCount = 0,
}: RequestStatusChipProps): ReactNode {
  const { t } = useTranslation();
  const shownStatus = status === 'open' && responseCount > 0 ? 'quoted' : status;
  return (
    <Chip label={t(`common.status.request.${shownStatus}`)} tone={STATUS_TONES[shownStatus]} />
  );
}

export function OrderStatusChip({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`common.status.order.${status}`)} tone={STATUS_TONES[status]} />;
}

export function ResponseStatusChip({ status }: { status: ResponseStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`common.status.response.${status}`)} tone={STATUS_TONES[status]} />;
}

export function VerificationChip({ status }: { status: Verification }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`common.status.verification.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'verified' ? BadgeCheck : undefined}
    />
  );
}
