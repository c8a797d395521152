import { clsx } from 'clsx';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value extends string> {
  /** A `count` is drawn above its label, and is null while unknown. */
  tabs: readonly { value: Value; label: string; count?: number | null }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The tabs share the width, and scroll horizontally when their labels exceed it. */
export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function selectTab(tabValue: Value, index: number): void {
    if (index < tabs.length / 2) scrollRef.current?.scrollTo({ x: 0 });
    else scrollRef.current?.scrollToEnd();
    onChange(tabValue);
  }

  return (
    <View className="border-b border-border">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row">
          {tabs.map((tab, index) => {
            const isSelected = tab.value === value;
            const hasCount = tab.count !== undefined;
            const countColor = tab.count ? 'ink' : 'muted';
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => selectTab(tab.value, index)}
                className={clsx(
                  'grow flex-col-reverse items-center justify-center',
                  hasCount ? 'px-1 pb-2.5' : 'px-2 py-3',
                )}
              >
                <Text
                  variant={hasCount ? 'caption' : 'subheading'}
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'sage' : 'muted'}
                >
                  {tab.label}
                </Text>
                {hasCount && (
                  <Text variant="title" color={isSelected ? 'sage' : countColor}>
                    {tab.count ?? '–'}
                  </Text>
                )}
                {isSelected && (
                  <View className="absolute inset-x-3 bottom-0 h-0.5 rounded-full bg-sage" />
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
