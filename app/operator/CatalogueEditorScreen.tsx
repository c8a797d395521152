import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function CatalogueEditorScreen(): ReactNode {
  return (
    <AppScreen title="CatalogueEditor" isTab>
      {null}
    </AppScreen>
  );
}
