import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { colors } from '@/lib/theme';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import type { LabeledAction } from './labeledAction';
import { ModalWindow } from './ModalWindow';
import { Text } from './Text';

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
  confirm: LabeledAction & { isDestructive?: boolean; isBusy?: boolean };
  cancelLabel?: string;
}

export function Dialog({
  isOpen,
  onClose,
  title,
  message,
  children,
  confirm,
  cancelLabel,
}: DialogProps): ReactNode {
  const { isDestructive, ...confirmProps } = confirm;
  return (
    <ModalWindow isOpen={isOpen} label={title} onRequestClose={onClose}>
      <FadeIn style={{ flex: 1 }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center px-7 py-16"
          >
            <View
              onAccessibilityEscape={onClose}
              className="w-full max-w-sm gap-2 rounded-2xl bg-white p-6"
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text color="slate">{message}</Text> : null}
              {children}
              <View className="mt-4 flex-row flex-wrap-reverse gap-3">
                {cancelLabel ? (
                  <Button
                    label={cancelLabel}
                    onPress={onClose}
                    variant="secondary"
                    className="max-w-full grow"
                  />
                ) : null}
                <Button
                  {...confirmProps}
                  variant={isDestructive ? 'destructive' : 'primary'}
                  className="max-w-full grow"
                />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </FadeIn>
    </ModalWindow>
  );
}
