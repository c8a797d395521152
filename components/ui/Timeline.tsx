import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { STAGGER_DELAY_MS } from '@/lib/motion';
import { Chip } from './Chip';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';

const INACTIVE_STYLE = {
  dot: 'border-2 border-border bg-fill',
  rail: 'bg-border',
  iconColor: 'slate',
  titleColor: 'muted',
  timeColor: 'muted',
  tagTone: 'neutral',
} as const;

const STATE_STYLES = {
  finished: {
    dot: 'bg-sage',
    rail: 'bg-sage',
    icon: Check,
    iconColor: 'white',
    titleColor: 'ink',
    timeColor: 'muted',
    tagTone: 'success',
  },
  current: {
    dot: 'bg-gold',
    rail: 'bg-gold',
    icon: Clock,
    iconColor: 'sageDark',
    titleColor: 'ink',
    timeColor: 'attentionText',
    tagTone: 'pending',
  },
  failed: {
    dot: 'bg-error',
    rail: 'bg-error',
    icon: X,
    iconColor: 'white',
    titleColor: 'errorText',
    timeColor: 'errorText',
    tagTone: 'error',
  },
  future: { ...INACTIVE_STYLE, icon: null },
  skipped: { ...INACTIVE_STYLE, icon: Minus },
} as const;

export interface TimelineStep {
  key: string;
  title: string;
  state: keyof typeof STATE_STYLES;
  description?: string;
  time?: string;
  tag?: string;
  /** Content under the step, such as photos. It may hold controls. */
  attachment?: ReactNode;
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const { dot, rail, icon, iconColor, titleColor, timeColor, tagTone } = STATE_STYLES[step.state];
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className={clsx('size-[26px] items-center justify-center rounded-full', dot)}>
          {icon && <Icon icon={icon} size={14} color={iconColor} />}
        </View>
        {!isLast && <View className={clsx('my-1 min-h-4 w-0.5 grow rounded-full', rail)} />}
      </View>
      <View className={clsx('flex-1 gap-0.5', !isLast && 'pb-4')}>
        <View className="flex-row flex-wrap items-start justify-between gap-x-2">
          <Text variant="label" color={titleColor} className="shrink py-0.5">
            {step.title}
          </Text>
          {step.tag ? <Chip label={step.tag} tone={tagTone} /> : null}
        </View>
        {step.description ? (
          <Text variant="caption" color="slate">
            {step.description}
          </Text>
        ) : null}
        {step.time ? (
          <Text variant="caption" weight="medium" color={timeColor}>
            {step.time}
          </Text>
        ) : null}
        {step.attachment ? <View className="pt-1.5">{step.attachment}</View> : null}
      </View>
    </View>
  );
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <View key={step.key} accessible={!step.attachment} role="listitem">
          <FadeIn delayMs={index * STAGGER_DELAY_MS} offsetY={8}>
            <TimelineRow step={step} isLast={index === steps.length - 1} />
          </FadeIn>
        </View>
      ))}
    </View>
  );
}
