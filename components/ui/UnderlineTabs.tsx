import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The tabs share the width, and scroll horizontally when their labels exceed it. */
export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  return (
    <View className="border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row">
          {tabs.map((tab) => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                className="grow flex-row items-center justify-center gap-1.5 px-2 py-3"
              >
                <Text
                  variant="subheading"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'sage' : 'muted'}
                >
                  {tab.label}
                </Text>
                {tab.count ? (
                  <View
                    className={clsx(
                      'min-w-5 items-center rounded-full px-1.5 py-px',
                      isSelected ? 'bg-sage' : 'bg-fill',
                    )}
                  >
                    <Text
                      variant="caption"
                      weight="semibold"
                      color={isSelected ? 'white' : 'slate'}
                    >
                      {tab.count}
                    </Text>
                  </View>
                ) : null}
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
