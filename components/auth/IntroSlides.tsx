import { clsx } from 'clsx';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DoorstepIllustration } from '@/components/brand/DoorstepIllustration';
import { PostIllustration } from '@/components/brand/PostIllustration';
import { QuotesIllustration } from '@/components/brand/QuotesIllustration';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

const SLIDES = [
  { key: 'post', Illustration: PostIllustration },
  { key: 'quotes', Illustration: QuotesIllustration },
  { key: 'doorstep', Illustration: DoorstepIllustration },
] as const;

export function IntroSlides({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [{ width, height }, setSlideSize] = useState({ width: 0, height: 0 });
  const [activeIndex, setActiveIndex] = useState(0);
  const isLastSlide = activeIndex >= SLIDES.length - 1;

  function showNextSlide(): void {
    scrollRef.current?.scrollTo({ x: (activeIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <View className="flex-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setSlideSize(nativeEvent.layout)}
        onScroll={({ nativeEvent }) =>
          width > 0 && setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        className="flex-1"
      >
        {SLIDES.map(({ key, Illustration }, index) => (
          <View
            key={key}
            aria-hidden={index !== activeIndex}
            className="gap-3 overflow-hidden px-6"
            style={{ width, height }}
          >
            <View className="mb-5 flex-1">
              <Illustration />
            </View>
            <Text role="heading" variant="display" color="white">
              {t(`auth.introduction.${key}.title`)}
            </Text>
            <Text variant="subheading" weight="regular" color="onSage" className="min-h-16">
              {t(`auth.introduction.${key}.message`)}
            </Text>
          </View>
        ))}
      </ScrollView>
      <View className="gap-6 px-6 pb-6 pt-3">
        <View
          accessible
          role="img"
          aria-label={t('auth.introduction.position', {
            position: activeIndex + 1,
            slideCount: SLIDES.length,
          })}
          className="flex-row gap-2"
        >
          {SLIDES.map(({ key }, index) => (
            <View
              key={key}
              className={clsx(
                'h-2 rounded-full',
                index === activeIndex ? 'w-8 bg-sageBright' : 'w-2 bg-white/40',
              )}
            />
          ))}
        </View>
        <Button
          label={t(isLastSlide ? 'auth.introduction.start' : 'auth.introduction.next')}
          onPress={isLastSlide ? onFinish : showNextSlide}
        />
      </View>
    </View>
  );
}
