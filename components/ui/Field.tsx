import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUiSettings } from '@/lib/uiSettings';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  hint?: string;
  error?: string;
  counter?: string;
}

/** Classes of the grey box around a control. The error ring takes precedence over the focus ring. */
export function getControlClassName({ hasError = false, isFocused = false }): string {
  const validBorder = isFocused ? 'border-sage' : 'border-fill';
  return clsx('rounded-xl border-2 bg-fill', hasError ? 'border-error' : validBorder);
}

export function Field({
  label,
  isRequired = false,
  hint,
  error,
  counter,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { labels } = useUiSettings();
  return (
    <View className="gap-2">
      <View className="flex-row gap-1">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {isRequired && (
          <Text role="img" aria-label={labels.required} variant="label" color="error">
            *
          </Text>
        )}
      </View>
      {children}
      {error || hint || counter ? (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </View>
          {counter ? (
            <Text variant="caption" color="muted">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
