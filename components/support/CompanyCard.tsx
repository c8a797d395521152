import type { AppConfig } from '@jianglin/contract';
import Building from 'lucide-react-native/icons/building';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';

export function CompanyCard({ config }: { config: AppConfig }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <InfoRow icon={Building} label={t('support.about.company')} text={config.companyName} />
      <InfoRow
        icon={FileBadge}
        label={t('support.about.icpFiling')}
        text={config.icpFilingNumber}
      />
      <InfoRow icon={Headset} label={t('support.hotline.title')} text={config.hotline} />
    </Card>
  );
}
