import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones } from '@/lib/theme';
import { feedbackStyles, type FeedbackTone } from './feedbackStyles';
import { Icon, type IconComponent } from './Icon';
import type { LabeledAction } from './labeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: FeedbackTone;
  message: string;
  title?: string;
  icon?: IconComponent;
  action?: LabeledAction;
  /** Draws an edge-to-edge strip, for the `banner` slot of Screen. */
  isFullWidth?: boolean;
}

export function Banner({
  tone,
  message,
  title,
  icon = feedbackStyles[tone].icon,
  action,
  isFullWidth = false,
}: BannerProps): ReactNode {
  const { fill, text } = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className={clsx('flex-row gap-2.5', isFullWidth ? 'px-4 py-2' : 'rounded-xl p-3')}
      style={{ backgroundColor: colors[fill] }}
    >
      <View className="pt-0.5">
        <Icon icon={icon} size={18} color={text} />
      </View>
      <View className="flex-1">
        {title ? (
          <Text weight="semibold" color={text}>
            {title}
          </Text>
        ) : null}
        <Text color={text}>{message}</Text>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-mb-2 -mt-1 justify-center self-start"
          >
            <Text variant="label" color={text} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
