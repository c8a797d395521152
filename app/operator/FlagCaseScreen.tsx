import type { FlagCase, FlagSubjectType } from '@jianglin/contract';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseLayout } from '@/components/operator/CaseLayout';
import type { Decision } from '@/components/operator/DecisionBar';
import { WorkerCaseLink } from '@/components/operator/WorkerCaseLink';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { InfoRow } from '@/components/ui/InfoRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useListedCase } from '@/hooks/useListedCase';
import { useFlagCases, useResolveFlag } from '@/hooks/useOperator';
import type { ScreenProps } from '@/lib/navigation';
import { createFlagEntry } from '@/services/operatorQueue';

const WORKER_SUBJECT_TYPES: readonly FlagSubjectType[] = ['response', 'reply'];

export function FlagCaseScreen({ route }: ScreenProps<'FlagCase'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const caseQuery = useListedCase(useFlagCases(), route.params.flagId);
  const resolveFlag = useResolveFlag();

  function listDecisions({ id }: FlagCase): Decision[] {
    return (['dismissFlag', 'maskText'] as const).map((name) => ({
      name,
      sendDecision: (resolution) =>
        resolveFlag.mutateAsync({
          params: { id },
          body: { resolution, shouldMaskText: name === 'maskText' },
        }),
    }));
  }

  return (
    <CaseLayout
      title={t('operator.flag.title')}
      query={caseQuery}
      entry={caseQuery.data ? createFlagEntry(caseQuery.data) : undefined}
      isDecided={caseQuery.isDecided}
      listDecisions={listDecisions}
    >
      {(flag) => (
        <>
          <Card variant="fill" className="gap-3">
            <Chip label={t(`operator.flag.subjects.${flag.subjectType}`)} tone="white" />
            <Text variant="subheading" weight="regular" selectable>
              {flag.subjectText || t('operator.flag.noText')}
            </Text>
            <Text variant="caption" color="slate">
              {t('operator.flag.author', { name: flag.authorName })}
            </Text>
          </Card>
          <Card className="gap-3">
            <InfoRow icon={Flag} label={t('operator.flag.reason')} text={flag.reason} />
            <InfoRow
              icon={Clock}
              label={t('operator.flag.time')}
              text={formatDateTime(flag.createdAt)}
            />
          </Card>
          {WORKER_SUBJECT_TYPES.includes(flag.subjectType) && (
            <WorkerCaseLink userId={flag.authorId} />
          )}
        </>
      )}
    </CaseLayout>
  );
}
