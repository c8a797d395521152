import { LIMITS, replyInputSchema, type Review } from '@jianglin/contract';
import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useContractForm } from '@/hooks/useContractForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';
import { useReplyToReview } from '@/hooks/useWorkers';
import { playSuccessHaptic } from '@/lib/haptics';

export function ReplyButton({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const confirmDiscard = useDiscardConfirmation();
  const replyToReview = useReplyToReview();
  const form = useContractForm(replyInputSchema, { reply: '' });

  async function handleClose(): Promise<void> {
    if (form.getValues('reply') === '' || (await confirmDiscard())) setIsOpen(false);
  }

  async function postReply(body: { reply: string }): Promise<void> {
    await replyToReview.mutateAsync({ params: { id: review.id }, body });
    playSuccessHaptic();
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label={t('worker.reviews.reply')}
        icon={Reply}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={handleClose}
        onClosed={() => form.reset()}
        submitCount={form.formState.submitCount}
        title={t('worker.reviews.replyTitle')}
        footer={
          <ActionButton
            label={t('worker.reviews.sendReply')}
            isBusy={form.formState.isSubmitting}
            onPress={() => form.submitForm(postReply)}
          />
        }
      >
        {review.comment ? (
          <Text color="slate" numberOfLines={3}>
            {review.comment}
          </Text>
        ) : null}
        <FormTextField
          control={form.control}
          name="reply"
          label={t('worker.reviews.replyLabel')}
          hint={t('worker.reviews.replyHint')}
          lengthLimit={LIMITS.replyLength}
          multiline
        />
      </Sheet>
    </>
  );
}
