import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, tones } from '@/lib/theme';
import { useUiSettings } from '@/lib/uiSettings';
import { FadeIn } from './FadeIn';
import { feedbackStyles, type FeedbackTone } from './feedbackStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  tone: FeedbackTone;
  message: string;
  title?: string;
  onPress?: () => void;
  onClose: () => void;
}

export function Toast({ tone, message, title, onPress, onClose }: ToastProps): ReactNode {
  const { labels } = useUiSettings();
  const insets = useSafeAreaInsets();
  const { icon, border } = feedbackStyles[tone];
  const color = tones[tone].text;
  useAnnouncement(title ? `${title}, ${message}` : message);

  const content = (
    <View className="flex-row items-center gap-3 py-4 pl-4">
      <Icon icon={icon} size={24} color={color} />
      <View className="flex-1">
        {title ? (
          <Text variant="label" color={color} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        <Text
          weight={title ? 'regular' : 'medium'}
          color={title ? 'slate' : color}
          numberOfLines={title ? 3 : undefined}
        >
          {message}
        </Text>
      </View>
    </View>
  );

  return (
    <View className="absolute w-full max-w-lane self-center px-4" style={{ top: insets.top + 8 }}>
      <FadeIn offsetY={-12}>
        <View
          role="alert"
          className={clsx('flex-row items-center rounded-2xl border bg-white pr-1', border)}
          style={{ boxShadow: shadows.floating }}
        >
          <View className="flex-1">
            {onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content}
          </View>
          <IconButton icon={X} variant="plain" label={labels.close} onPress={onClose} />
        </View>
      </FadeIn>
    </View>
  );
}
