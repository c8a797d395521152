import { LIMITS, replyInputSchema, type Review } from '@jianglin/contract';
import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useContractForm } from '@/hooks/useContractForm';
import { useReplyToReview } from '@/hooks/useWorkers';
import { playSuccessHaptic } from '@/lib/haptics';

export function ReplyButton({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const replyToReview = useReplyToReview();
  const form = useContractForm(replyInputSchema, { reply: '' });

  async function postReply(body: { reply: string }): Promise<void> {
    await replyToReview.mutateAsync({ params: { id: review.id }, body });
    playSuccessHaptic();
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
      <FormSheet
        form={form}
        title={t('worker.reviews.replyTitle')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        submitLabel={t('worker.reviews.sendReply')}
        onSubmit={postReply}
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
      </FormSheet>
    </>
  );
}
