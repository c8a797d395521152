import { isOrderActive, type Order } from '@jianglin/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** A second tap on the same phrase within this time is a double tap, and sends nothing. */
const DOUBLE_TAP_WINDOW_MS = 1000;

interface QuickPhrasesProps {
  order: Order;
  onSend: (phrase: string) => void;
}

export function QuickPhrases({ order, onSend }: QuickPhrasesProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const lastTapRef = useRef({ phrase: '', timeMs: 0 });
  const { viewerRole, status } = order;
  if (isKeyboardVisible || viewerRole === 'operator' || !isOrderActive(status)) return null;

  function handleTap(phrase: string, timeMs: number): void {
    const lastTap = lastTapRef.current;
    lastTapRef.current = { phrase, timeMs };
    if (phrase !== lastTap.phrase || timeMs - lastTap.timeMs > DOUBLE_TAP_WINDOW_MS) onSend(phrase);
  }

  const stage = status === 'assigned' ? 'beforeVisit' : 'afterArrival';
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {t(`chat.phrases.${viewerRole}.${stage}`, { returnObjects: true }).map((phrase) => (
        <Touchable
          key={phrase}
          aria-label={t('chat.composer.sendPhrase', { phrase })}
          onPress={() => handleTap(phrase, Date.now())}
          className="justify-center rounded-full bg-sageTint px-4"
        >
          <Text weight="medium" color="sage">
            {phrase}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
