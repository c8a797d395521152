import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

export function StatusFact({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-sageDark/40 px-3 py-2">
      <Icon icon={icon} size={16} color="white" />
      <Text weight="medium" color="white" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface StatusCountdownProps {
  deadline: string;
  getText: (duration: string) => string;
}

export function StatusCountdown({ deadline, getText }: StatusCountdownProps): ReactNode {
  const { formatCountdown } = useFormat();
  const now = useNow();
  return (
    <View role="timer">
      <StatusFact icon={Hourglass} text={getText(formatCountdown(deadline, now))} />
    </View>
  );
}

interface StatusPanelProps {
  statusChip: ReactNode;
  priceText?: string;
  headline: string;
  paragraphs: readonly string[];
  /** Draws a plain card, for a request or an order that ended without the work being done. */
  isMuted: boolean;
  children?: ReactNode;
}

export function StatusPanel({
  statusChip,
  priceText,
  headline,
  paragraphs,
  isMuted,
  children,
}: StatusPanelProps): ReactNode {
  const Panel = isMuted ? Card : Hero;
  const color = isMuted ? 'ink' : 'white';
  return (
    <Panel className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1">
        {statusChip}
        {priceText ? (
          <Text variant="title" color={color}>
            {priceText}
          </Text>
        ) : null}
      </View>
      <Text role="heading" aria-level={2} aria-live="polite" variant="title" color={color}>
        {headline}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color={isMuted ? 'slate' : 'onSage'}>
          {paragraph}
        </Text>
      ))}
      {children}
    </Panel>
  );
}
