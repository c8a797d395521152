import { NOTIFICATION_TYPES } from '@jianglin/contract';
import { clsx } from 'clsx';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { IconWell } from '@/components/ui/IconWell';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTradeLookup } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { InboxNotice } from '@/lib/inboxNotices';
import { usePreferences } from '@/providers/PreferencesProvider';
import { CATEGORY_STYLES } from './categoryStyles';
import { SwipeToDismiss } from './SwipeToDismiss';

interface NoticeRowProps {
  notice: InboxNotice;
  isDayStart: boolean;
  /** Shows a dismiss button, for those who cannot swipe. */
  isManaging: boolean;
  onOpen: (notice: InboxNotice) => void;
  onDismiss: (notice: InboxNotice) => void;
}

function useNoticeText({ latest, notifications }: InboxNotice): { title: string; detail: string } {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const findTrade = useTradeLookup();
  const count = notifications.length;
  const tradeNames = new Set(
    notifications.flatMap(({ tradeId }) => findTrade(tradeId)?.name ?? []),
  );
  return {
    title:
      count > 1
        ? t('common.push.newJobs', { jobCount: count })
        : NOTIFICATION_TYPES[latest.type].title[language],
    detail: [...tradeNames].join(' · '),
  };
}

export function NoticeRow({
  notice,
  isDayStart,
  isManaging,
  onOpen,
  onDismiss,
}: NoticeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const isOnline = useIsOnline();
  const { title, detail } = useNoticeText(notice);
  const { id, type, createdAt } = notice.latest;
  const isUnread = notice.notifications.some(({ readAt }) => readAt === null);
  const time = formatTime(createdAt);
  return (
    <>
      {isDayStart && (
        <Text role="heading" aria-level={2} variant="label" color="slate" className="pb-2 pt-1">
          {formatDay(createdAt)}
        </Text>
      )}
      <SwipeToDismiss key={id} isEnabled={isOnline} onDismiss={() => onDismiss(notice)}>
        <View
          className={clsx(
            'flex-row items-center rounded-xl border',
            isUnread ? 'border-sageLight bg-sageWash' : 'border-border bg-white',
          )}
        >
          <Touchable
            accessibilityActions={[{ name: 'dismiss', label: t('notifications.dismiss') }]}
            onAccessibilityAction={() => onDismiss(notice)}
            onPress={() => onOpen(notice)}
            className="flex-1 flex-row items-center gap-3 p-3.5"
          >
            <IconWell {...CATEGORY_STYLES[NOTIFICATION_TYPES[type].category]} />
            <View className="flex-1">
              <Text variant="label" weight={isUnread ? 'semibold' : 'medium'}>
                {title}
              </Text>
              <View className="flex-row gap-2">
                <Text variant="caption" color="muted">
                  {time}
                </Text>
                <Text variant="caption" color="slate" numberOfLines={2} className="flex-1">
                  {detail}
                </Text>
              </View>
            </View>
            {isUnread && (
              <View
                role="img"
                aria-label={t('notifications.unreadMark')}
                className="size-2 rounded-full bg-error"
              />
            )}
          </Touchable>
          {isManaging && (
            <IconButton
              icon={Trash}
              variant="plain"
              label={t('notifications.dismissNotice', { title })}
              isDisabled={!isOnline}
              onPress={() => onDismiss(notice)}
            />
          )}
        </View>
      </SwipeToDismiss>
    </>
  );
}
