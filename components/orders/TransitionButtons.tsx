import type { OrderTransition } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderTransitions } from '@/hooks/useOrderTransitions';
import { ActionRow } from './ActionRow';

const BUTTON_VARIANTS = {
  start: 'primary',
  finish: 'primary',
  complete: 'primary',
  dispute: 'secondary',
  cancel: 'destructiveText',
} as const;

interface TransitionButtonsProps {
  /** In the contract's order, which lists the main action first. It is drawn last. */
  choices: readonly OrderTransition[];
  transitions: OrderTransitions;
}

export function TransitionButtons({ choices, transitions }: TransitionButtonsProps): ReactNode {
  const { t } = useTranslation();
  if (choices.length === 0) return null;
  const actions = choices.map((transition) => ({
    label: t(`orders.${transition.action}.action`),
    variant: BUTTON_VARIANTS[transition.action],
    isBusy: transitions.isSending(transition),
    onPress: () => transitions.beginTransition(transition),
  }));
  return <ActionRow actions={actions.reverse()} />;
}
