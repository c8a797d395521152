import { LIMITS, type JobRequest } from '@jianglin/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HotlineButton } from '@/components/common/HotlineButton';
import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/hooks/useNow';

function getHelpReason(request: JobRequest, now: Date): 'noWorkers' | 'noQuotes' | null {
  if (request.notifiedWorkerCount === 0) return 'noWorkers';
  const isOverdue = differenceInMinutes(now, request.createdAt) >= LIMITS.urgentHelpAfterMinutes;
  return request.timePref === 'asap' && isOverdue ? 'noQuotes' : null;
}

/** `request` is open and has no quote. Renders nothing while waiting is still reasonable. */
export function HotlinePrompt({ request }: { request: JobRequest }): ReactNode {
  const { t } = useTranslation();
  const helpReason = getHelpReason(request, useNow());
  if (!helpReason) return null;
  return (
    <View className="gap-2">
      <Banner
        tone="warning"
        title={t(`requests.help.${helpReason}.title`, { minutes: LIMITS.urgentHelpAfterMinutes })}
        message={t(`requests.help.${helpReason}.message`)}
      />
      <HotlineButton />
    </View>
  );
}
