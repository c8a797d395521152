import type { ReceivedResponse, RequestDetail } from '@jianglin/contract';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useChooseResponse } from '@/hooks/useOrders';
import { playSuccessHaptic } from '@/lib/haptics';
import { QUOTE_SORT_KEYS, sortQuotes, type QuoteSortKey } from '@/lib/quoteSorting';
import { useConfirmation } from '@/providers/DialogProvider';
import { ReceivedQuoteCard } from './ReceivedQuoteCard';

/** The cards are not virtualised, so they mount in batches. */
const QUOTE_BATCH_SIZE = 10;

export function ReceivedQuotes({ request }: { request: RequestDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { mutate: chooseResponse, isPending, variables } = useChooseResponse();
  const [sortKey, setSortKey] = useState<QuoteSortKey>('price');
  const [shownCount, setShownCount] = useState(QUOTE_BATCH_SIZE);

  const { responses } = request;
  const choices = responses.filter(
    ({ status }) => request.status === 'open' && status === 'active',
  );
  const isComparing = choices.length > 1;
  const lowestQuoteCny = Math.min(...choices.map(({ quoteCny }) => quoteCny));
  const hasDifferentPrices = choices.some(({ quoteCny }) => quoteCny > lowestQuoteCny);

  const handleChoose = useCallback(
    async ({ id, worker, quoteCny }: ReceivedResponse) => {
      const isConfirmed = await requestConfirmation({
        title: t('requests.quotes.chooseTitle', { name: worker.displayName }),
        message: t('requests.quotes.chooseMessage', { amount: formatMoney(quoteCny) }),
        confirmLabel: t('requests.quotes.chooseConfirm'),
      });
      if (!isConfirmed) return;
      chooseResponse(
        { params: { id } },
        {
          onSuccess(order) {
            playSuccessHaptic();
            navigation.replace('OrderDetail', { orderId: order.id });
          },
        },
      );
    },
    [chooseResponse, formatMoney, navigation, requestConfirmation, t],
  );

  return (
    <Section title={t('requests.quotes.title', { quoteCount: responses.length })}>
      {isComparing && <QuoteSortChips value={sortKey} onChange={setSortKey} />}
      {sortQuotes(responses, sortKey)
        .slice(0, shownCount)
        .map((response) => (
          <ReceivedQuoteCard
            key={response.id}
            response={response}
            isDistanceApproximate={request.isApproximate}
            isLowest={hasDifferentPrices && response.quoteCny === lowestQuoteCny}
            canChoose={choices.includes(response)}
            pendingResponseId={isPending ? variables?.params.id : undefined}
            onChoose={handleChoose}
          />
        ))}
      {responses.length > shownCount && (
        <Button
          label={t('requests.quotes.showMore')}
          variant="secondary"
          onPress={() => setShownCount(shownCount + QUOTE_BATCH_SIZE)}
        />
      )}
    </Section>
  );
}

interface QuoteSortChipsProps {
  value: QuoteSortKey;
  onChange: (sortKey: QuoteSortKey) => void;
}

function QuoteSortChips({ value, onChange }: QuoteSortChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('requests.quotes.sortLabel')}
      className="flex-row flex-wrap gap-2"
    >
      {QUOTE_SORT_KEYS.map((sortKey) => (
        <View key={sortKey} className="grow">
          <ChoiceChip
            label={t(`requests.quotes.sort.${sortKey}`)}
            isSelected={sortKey === value}
            onPress={() => onChange(sortKey)}
          />
        </View>
      ))}
    </View>
  );
}
