import { LIMITS } from '@jianglin/contract';
import { useRef, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AppScreen } from '@/components/common/AppScreen';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { FormSections } from '@/components/forms/FormSections';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormTimeWindowField } from '@/components/time/FormTimeWindowField';
import type { RequestFormState } from '@/hooks/useRequestForm';
import { ADDRESS_FIELD_NAMES, AddressSection } from './AddressSection';
import { BudgetSection } from './BudgetSection';
import { TradeSection } from './TradeSection';

interface RequestFormProps {
  state: RequestFormState;
  /** The trade of a request being edited, which it may keep even if deactivated. */
  publishedTradeId?: string;
  title: string;
  headerAction?: ReactNode;
  footer: ReactNode;
}

export function RequestForm({
  state,
  publishedTradeId,
  ...screenProps
}: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control } = state.form;

  const descriptionField = (
    <FormTextField
      control={control}
      name="description"
      label={t('customer.post.description')}
      isRequired
      placeholder={t('customer.post.descriptionPlaceholder')}
      hint={t('customer.post.descriptionHint', { minLength: LIMITS.descriptionLength.min })}
      lengthLimit={LIMITS.descriptionLength}
      multiline
    />
  );
  const photoField = (
    <FormPhotoField
      control={control}
      name="photoUrls"
      label={t('customer.post.photos')}
      hint={t('customer.post.photosHint')}
      purpose="request"
    />
  );

  return (
    <AppScreen {...screenProps} scrollRef={scrollRef}>
      <FormProvider {...state.form}>
        <FormSections
          onInvalidSection={(offsetY) => scrollRef.current?.scrollTo({ y: offsetY })}
          sections={[
            {
              fieldNames: ['tradeId'],
              content: <TradeSection publishedTradeId={publishedTradeId} />,
            },
            { fieldNames: ['description'], content: descriptionField },
            { fieldNames: ['photoUrls'], content: photoField },
            { fieldNames: ADDRESS_FIELD_NAMES, content: <AddressSection {...state} /> },
            {
              fieldNames: ['slotDate', 'slotPart'],
              isTall: true,
              content: <FormTimeWindowField label={t('customer.post.time')} />,
            },
            { fieldNames: ['budgetCny'], content: <BudgetSection /> },
          ]}
        />
      </FormProvider>
    </AppScreen>
  );
}
