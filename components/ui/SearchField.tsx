import { clsx } from 'clsx';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUiSettings } from '@/lib/uiSettings';
import { getControlClassName } from './Field';
import { IconButton } from './IconButton';
import { IconWell } from './IconWell';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Pick<
  InputProps,
  'placeholder' | 'autoFocus' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  placeholder = label,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { labels } = useUiSettings();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={clsx('justify-center py-0.5 pl-3', getControlClassName({ isFocused }))}>
      <Input
        role="searchbox"
        aria-label={label}
        value={value}
        placeholder={placeholder}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        enterKeyHint="search"
        autoCapitalize="none"
        style={{ paddingRight: 52 }}
        {...inputProps}
      />
      {value ? (
        <View className="absolute right-0">
          <IconButton
            icon={CircleX}
            variant="plain"
            label={labels.clear}
            onPress={() => onChangeText('')}
          />
        </View>
      ) : (
        <View className="pointer-events-none absolute right-1.5">
          <IconWell icon={Search} size={36} tone="sage" />
        </View>
      )}
    </View>
  );
}
