import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { FlagSheet, type FlagSubjectProps } from './FlagSheet';

export function FlagButton(subjectProps: FlagSubjectProps): ReactNode {
  const { t } = useTranslation();
  // Lists draw one button per row, so the sheet and its form mount only on the first press.
  const [sheetState, setSheetState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  return (
    <>
      <IconButton
        icon={Flag}
        variant="plain"
        label={t(`moderation.flag.title.${subjectProps.subjectType}`)}
        onPress={() => setSheetState('open')}
      />
      {sheetState !== 'unmounted' && (
        <FlagSheet
          isOpen={sheetState === 'open'}
          onClose={() => setSheetState('closed')}
          {...subjectProps}
        />
      )}
    </>
  );
}
