import type { ReactNode } from 'react';

import { AppSwitch, type AppSwitchProps } from './AppSwitch';
import { InfoRow } from './InfoRow';
import type { RowContentProps } from './RowContent';

type SwitchRowProps = Omit<RowContentProps, 'trailing'> & Omit<AppSwitchProps, 'label'>;

export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <InfoRow
      {...content}
      trailing={<AppSwitch label={content.title} value={value} onValueChange={onValueChange} />}
    />
  );
}
