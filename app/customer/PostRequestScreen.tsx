import type { JobRequest } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import { QueryView } from '@/components/common/QueryView';
import { EditRequestForm } from '@/components/posting/EditRequestForm';
import { NewRequestForm } from '@/components/posting/NewRequestForm';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { useInitialDraft } from '@/hooks/useInitialDraft';
import { useRequest } from '@/hooks/useRequests';
import type { ScreenProps } from '@/lib/navigation';
import type { DraftFilter } from '@/lib/requestDraft';

interface DraftLoaderProps {
  filter: DraftFilter;
  sourceRequest: JobRequest | undefined;
}

function DraftLoader({ filter, sourceRequest }: DraftLoaderProps): ReactNode {
  const { t } = useTranslation();
  const initialDraft = useInitialDraft(filter, sourceRequest);
  if (!initialDraft) {
    return (
      <AppScreen title={t('customer.post.title')}>
        <DetailSkeleton />
      </AppScreen>
    );
  }
  const { draft, startOver } = initialDraft;
  return <NewRequestForm key={draft.id} draft={draft} onStartOver={startOver} />;
}

export function PostRequestScreen({ route }: ScreenProps<'PostRequest'>): ReactNode {
  const { t } = useTranslation();
  const { editRequestId, ...draftFilter } = route.params ?? {};
  const requestId = editRequestId ?? draftFilter.copyRequestId;
  const requestQuery = useRequest(requestId);
  const request = requestQuery.data;

  if (requestId && !request) {
    return (
      <AppScreen title={t(editRequestId ? 'customer.post.editTitle' : 'customer.post.title')}>
        <QueryView query={requestQuery}>{() => null}</QueryView>
      </AppScreen>
    );
  }
  if (editRequestId && request) return <EditRequestForm request={request} />;
  return <DraftLoader filter={draftFilter} sourceRequest={request} />;
}
