import type { JobResponse, RequestStatus } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { RequestStatusChip, ResponseStatusChip } from '@/components/common/StatusChips';

interface QuoteStatusChipProps {
  requestStatus: RequestStatus;
  response: JobResponse;
}

/** Cancellation and expiry also decline a response, but "Declined" would misname the cause. */
export function QuoteStatusChip({ requestStatus, response }: QuoteStatusChipProps): ReactNode {
  return requestStatus === 'cancelled' || requestStatus === 'expired' ? (
    <RequestStatusChip status={requestStatus} />
  ) : (
    <ResponseStatusChip status={response.status} />
  );
}
