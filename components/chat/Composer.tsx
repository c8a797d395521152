import {
  chatSendSchema,
  countCharacters,
  createErrorMap,
  LIMITS,
  type Order,
} from '@jianglin/contract';
import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CameraDeniedHint } from '@/components/photos/CameraDeniedHint';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { useChatDraft } from '@/hooks/useChatDraft';
import { useOutboxActions } from '@/hooks/useOutbox';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { playSelectionHaptic } from '@/lib/haptics';
import { usePreferences } from '@/providers/PreferencesProvider';
import { QuickPhrases } from './QuickPhrases';

interface ComposerProps {
  orderId: string;
  order: Order | undefined;
}

export function Composer({ orderId, order }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { sendMessage } = useOutboxActions();
  const { text, setText, flushText } = useChatDraft(orderId);
  // No recovery purpose: a photo recovered after a restart could be sent to another order's chat.
  const photoPicker = usePhotoPicker((fileNames) => {
    for (const photoFileName of fileNames) void sendMessage(orderId, { photoFileName });
  });

  const validation = chatSendSchema.shape.text.safeParse(text, { error: createErrorMap(language) });
  const errorMessage = validation.error?.issues[0]?.message;

  function sendText(messageText: string): Promise<void> {
    playSelectionHaptic();
    return sendMessage(orderId, { text: messageText });
  }

  async function handleSend(): Promise<void> {
    setText('');
    // The stored draft goes only after the outbox has the text.
    await sendText(text.trim());
    flushText();
  }

  return (
    <>
      {photoPicker.isCameraDenied && text === '' && <CameraDeniedHint />}
      {order && text === '' && <QuickPhrases order={order} onSend={sendText} />}
      <FieldError message={errorMessage} />
      <View className="flex-row items-end gap-2">
        <View
          className={clsx(
            'flex-1 flex-row items-end rounded-3xl border bg-sageWash pl-4 pr-1',
            errorMessage ? 'border-error' : 'border-borderStrong',
          )}
        >
          <Input
            multiline
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.placeholder')}
            value={text}
            onChangeText={setText}
            className="max-h-32 flex-1"
            style={{ paddingTop: 10, paddingBottom: 10 }}
          />
          {text === '' && (
            <IconButton
              icon={Camera}
              variant="plain"
              label={t('photos.take')}
              isDisabled={photoPicker.isPicking}
              onPress={photoPicker.takePhoto}
            />
          )}
          <IconButton
            icon={ImageIcon}
            variant="plain"
            label={t('photos.pick')}
            isDisabled={photoPicker.isPicking}
            onPress={() => photoPicker.pickPhotos(LIMITS.photoCount)}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          variant="sage"
          label={t('chat.composer.send')}
          isDisabled={!validation.success || countCharacters(text) === 0}
          onPress={handleSend}
        />
      </View>
    </>
  );
}
