import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { Hazard } from '@/data/trades/types';

const HAZARD_ICONS = { leak: Droplets, electric: Zap, gas: Flame };

export function SafetyCard({ hazard }: { hazard: Hazard }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={HAZARD_ICONS[hazard]}
      title={t(`customer.safety.${hazard}.title`)}
      message={t(`customer.safety.${hazard}.advice`)}
    />
  );
}
