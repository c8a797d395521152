import { NOTIFICATION_TYPES, type NotificationTarget, type PushMessage } from '@jianglin/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParamList } from '@/lib/navigation';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useConnection, useSession } from '@/providers/SessionProvider';
import { useToast } from '@/providers/ToastProvider';
import { useAppNavigation, useSwitchRole } from './useAppNavigation';
import { useTradeLookup } from './useCatalogue';
import { useIsOnline } from './useIsOnline';
import { useOpenNotification } from './useOpenNotification';

/** New jobs that arrive within this time of each other count as one burst. */
const BURST_GAP_MS = 5000;

const TARGET_SCREENS: Partial<Record<NotificationTarget, keyof StackParamList>> = {
  request: 'RequestDetail',
  job: 'JobDetail',
  order: 'OrderDetail',
  chat: 'Chat',
};

/** Registers with the push channel, if there is one, and shows its messages as a toast. */
export function usePushMessages(): void {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { pushChannel } = useConnection();
  const { pushToken } = useSession();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const navigation = useAppNavigation();
  const findTrade = useTradeLookup();
  const openNotification = useOpenNotification();
  const switchRole = useSwitchRole();
  const jobBurstRef = useRef({ count: 0, lastArrivalMs: 0 });

  /** An open screen shows the change itself, and a toast would cover its back button. */
  function isTargetOpen({ type, requestId, orderId }: PushMessage): boolean {
    const { name, params } = navigation.getState()?.routes.at(-1) ?? {};
    if (!params || name !== TARGET_SCREENS[NOTIFICATION_TYPES[type].target]) return false;
    if ('orderId' in params) return params.orderId === orderId;
    return 'requestId' in params && params.requestId === requestId;
  }

  const handleMessage = useEffectEvent((message: PushMessage, arrivalMs: number) => {
    if (isTargetOpen(message)) return;
    if (message.type === 'new_job') {
      const burst = jobBurstRef.current;
      const count = arrivalMs - burst.lastArrivalMs < BURST_GAP_MS ? burst.count + 1 : 1;
      jobBurstRef.current = { count, lastArrivalMs: arrivalMs };
      if (count > 1) {
        return showToast({
          tone: 'info',
          title: t('common.push.newJobs', { jobCount: count }),
          message: t('common.push.open'),
          onPress: () => switchRole('worker'),
        });
      }
    }
    showToast({
      tone: 'info',
      title: NOTIFICATION_TYPES[message.type].title[language],
      message: findTrade(message.tradeId)?.fullName ?? t('common.push.open'),
      onPress: () => openNotification(message),
    });
  });

  useEffect(
    () => pushChannel?.onMessage((message) => handleMessage(message, Date.now())),
    [pushChannel],
  );

  useEffect(() => {
    // A failed registration is repeated on the next reconnection or start.
    if (isOnline) void Promise.allSettled([pushChannel?.register(pushToken)]);
  }, [pushChannel, pushToken, isOnline]);
}
