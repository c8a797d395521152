import type { ReactNode } from 'react';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

interface SwitchRowProps extends SwitchProps {
  description?: string;
  icon?: IconComponent;
}

export function SwitchRow({ description, icon, ...switchProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={switchProps.label}
      description={description}
      icon={icon}
      trailing={<Switch {...switchProps} />}
    />
  );
}
