import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { operator } from '@/data/translations/zh/operator';
import type { CaseFlow } from '@/hooks/useCaseFlow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors } from '@/lib/theme';
import { useToast } from '@/providers/ToastProvider';

export type DecisionName = keyof typeof operator.decisions;

const DESTRUCTIVE_DECISIONS: readonly DecisionName[] = [
  'rejectWorker',
  'suspendWorker',
  'cancelOrder',
  'rejectCertificate',
  'maskText',
];

export interface Decision {
  /** Every decision but `approve` asks for a reason. */
  name: DecisionName;
  sendDecision: (reason: string) => Promise<unknown>;
  /** Quoted in the sheet when the case has several things that the decision could apply to. */
  subject?: string;
  /** Named in the success message, which shows over the next worker's case. */
  workerName?: string;
  isDisabled?: boolean;
}

interface DecisionBarProps {
  flow: CaseFlow;
  /** The main decision comes last. */
  decisions: readonly Decision[];
  /** Why the case cannot be decided. Replaces the decisions. */
  notice?: string;
  isQueued: boolean;
}

export function DecisionBar({ flow, decisions, notice, isQueued }: DecisionBarProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  // A snapshot, so that a live update cannot change what an open sheet submits.
  const [sheetDecision, setSheetDecision] = useState<Decision>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function submitDecision(
    { name, workerName, sendDecision }: Decision,
    reason: string,
  ): Promise<void> {
    const successMessage = t(`operator.decisions.${name}.done`, { workerName });
    return flow.submitDecision({ sendDecision: () => sendDecision(reason), successMessage });
  }

  function handlePress(decision: Decision): void {
    if (decision.name === 'approve') {
      submitDecision(decision, '').catch(showError);
      return;
    }
    setSheetDecision(decision);
    setIsSheetOpen(true);
  }

  function renderButton(decision: Decision): ReactNode {
    const mainVariant = DESTRUCTIVE_DECISIONS.includes(decision.name) ? 'destructive' : 'primary';
    return (
      <Button
        key={decision.name}
        label={t(`operator.decisions.${decision.name}.label`)}
        variant={decision === decisions.at(-1) ? mainVariant : 'secondary'}
        isDisabled={decision.isDisabled || !isOnline}
        onPress={() => handlePress(decision)}
        className="max-w-full grow"
      />
    );
  }

  function renderActions(): ReactNode {
    if (flow.isBusy) {
      return (
        <View className="h-12 justify-center">
          <ActivityIndicator aria-label={t('common.ui.loading')} color={colors.sage} />
        </View>
      );
    }
    if (notice) {
      return (
        <>
          <Banner tone="info" message={notice} />
          {isQueued && <ActionButton label={t('operator.case.next')} onPress={flow.openNextCase} />}
        </>
      );
    }
    return (
      <>
        <View className="flex-row flex-wrap gap-2">{decisions.map(renderButton)}</View>
        {!isOnline && (
          <Text variant="caption" color="warningText" className="text-center">
            {t('common.offline.action')}
          </Text>
        )}
      </>
    );
  }

  return (
    <>
      {renderActions()}
      {sheetDecision && sheetDecision.name !== 'approve' && (
        <ReasonSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={t(`operator.decisions.${sheetDecision.name}.title`)}
          message={[
            sheetDecision.subject && `“${sheetDecision.subject}”`,
            t(`operator.decisions.${sheetDecision.name}.message`),
          ]
            .filter(Boolean)
            .join('\n\n')}
          presets={t(`operator.decisions.${sheetDecision.name}.presets`, { returnObjects: true })}
          submitLabel={t(`operator.decisions.${sheetDecision.name}.label`)}
          isDestructive={DESTRUCTIVE_DECISIONS.includes(sheetDecision.name)}
          onSubmit={({ reason }) => submitDecision(sheetDecision, reason)}
        />
      )}
    </>
  );
}
